import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import ContentGate from '../../components/ContentGate.jsx';
import DetailRow from '../../components/DetailRow.jsx';
import NextBookingCard from '../../components/Events/NextBookingCard.jsx';
import FreshnessNotice from '../../components/FreshnessNotice.jsx';
import ActionTile from '../../components/Home/ActionTile.jsx';
import CourseStatusLine from '../../components/Home/CourseStatusLine.jsx';
import OfflineGolfNote from '../../components/Home/OfflineGolfNote.jsx';
import PromotionCard from '../../components/Home/PromotionCard.jsx';
import IconAction from '../../components/IconAction.jsx';
import Page from '../../components/Page.jsx';
import PageScroll from '../../components/PageScroll.jsx';
import ResumeRoundCards from '../../components/Round/ResumeRoundCards.jsx';
import RowCard from '../../components/RowCard.jsx';
import SectionHeading from '../../components/SectionHeading.jsx';
import TabHeading from '../../components/TabHeading.jsx';
import { ROUTES } from '../../constants/routes.constants.js';
import usePromotions from '../../hooks/home/usePromotions.js';
import useClub from '../../hooks/useClub.js';
import { styles } from '../../styles/home/actionTile.styles.js';

const getEmptyState = ({ failure }) => ({
  title: 'No promotions right now',
  message: failure ? "Reconnect to see what's new." : "The club's next offers will appear here.",
});

const HomeScreen = () => {
  const { navigate } = useNavigation();
  const { club, courseStatus } = useClub();
  const { query, promotions, today } = usePromotions();

  return (
    <Page>
      <PageScroll endsAt="tabBar" query={query}>
        <TabHeading eyebrow={today.format('dddd D MMMM')} title={club?.name || 'Welcome'}>
          <IconAction
            mode="raised"
            icon="account-outline"
            label="Profile"
            onPress={() => navigate(ROUTES.PROFILE)}
          />
        </TabHeading>
        {courseStatus && <CourseStatusLine {...courseStatus} />}
        <FreshnessNotice query={query} />
        <ResumeRoundCards />
        <NextBookingCard />
        <View style={styles.tiles}>
          <ActionTile
            icon="golf"
            label="Start a round"
            onPress={() => navigate(ROUTES.NEW_ROUND)}
          />
          <ActionTile
            icon="camera-outline"
            label="Share a photo"
            onPress={() => navigate(ROUTES.PHOTO_SHARE)}
          />
        </View>

        <SectionHeading title="Promotions" />
        <ContentGate
          query={query}
          subject="promotions"
          skeletonLayout="picture"
          emptyState={promotions.length === 0 && getEmptyState(query)}
        >
          {() =>
            promotions.map((promotion, index) => (
              <PromotionCard
                key={promotion.id}
                promotion={promotion}
                isFirst={index === 0}
                today={today}
                onPress={() => navigate(ROUTES.PROMOTION, { promotionId: promotion.id })}
              />
            ))
          }
        </ContentGate>

        {query.failure === 'offline' && <OfflineGolfNote />}
        {Boolean(club?.name) && (
          <RowCard>
            <DetailRow
              icon="map-marker-outline"
              title="About the club"
              caption="Address, phone and visitor notes"
              onPress={() => navigate(ROUTES.CLUB)}
            />
          </RowCard>
        )}
      </PageScroll>
    </Page>
  );
};

export default HomeScreen;
