import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import ContentGate from '../../components/ContentGate.jsx';
import FreshnessNotice from '../../components/FreshnessNotice.jsx';
import Page from '../../components/Page.jsx';
import PageScroll from '../../components/PageScroll.jsx';
import SectionHeading from '../../components/SectionHeading.jsx';
import TabHeading from '../../components/TabHeading.jsx';
import { getClubWallClock } from '../../helpers/clubTime.helper.js';
import useClubContent from '../../hooks/useClubContent.js';
import useNow from '../../hooks/useNow.js';

const EMPTY_STATE = {
  title: 'No promotions right now',
  message: 'New offers from the club appear here.',
};

const HomeScreen = () => {
  const club = useClubContent('club').data;
  const promotions = useClubContent('promotions');
  const today = getClubWallClock(club, useNow());
  return (
    <Page>
      <PageScroll endsAt="tabBar" query={promotions}>
        <TabHeading eyebrow={today.format('dddd D MMMM')} title={club?.name || 'Welcome'} />
        <FreshnessNotice query={promotions} />
        <SectionHeading title="Promotions" />
        <ContentGate
          query={promotions}
          subject="promotions"
          skeletonLayout="picture"
          emptyState={promotions.data?.length === 0 && EMPTY_STATE}
        >
          {(items) =>
            items.map(({ id, title }) => (
              <Card key={id}>
                <AppText variant="bodyStrong">{title}</AppText>
              </Card>
            ))
          }
        </ContentGate>
      </PageScroll>
    </Page>
  );
};

export default HomeScreen;
