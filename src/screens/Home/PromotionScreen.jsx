import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import Badge from '../../components/Badge.jsx';
import DetailRow from '../../components/DetailRow.jsx';
import FreshnessNotice from '../../components/FreshnessNotice.jsx';
import HeroPage from '../../components/HeroPage.jsx';
import CallClubBar from '../../components/Home/CallClubBar.jsx';
import PageTitle from '../../components/PageTitle.jsx';
import Paragraphs from '../../components/Paragraphs.jsx';
import RecordGate from '../../components/RecordGate.jsx';
import RowCard from '../../components/RowCard.jsx';
import { formatEndBadge, formatValidity } from '../../helpers/promotion.helper.js';
import usePromotions from '../../hooks/home/usePromotions.js';
import useClub from '../../hooks/useClub.js';
import { layoutStyles } from '../../styles/layout.styles.js';

const MISSING_STATE = {
  title: 'This offer has ended',
  message: 'Home lists the offers that are running now.',
};

const PromotionScreen = () => {
  const { promotionId } = useRoute().params;
  const { club } = useClub();
  const { query, promotions, today } = usePromotions();
  const promotion = promotions.find(({ id }) => id === promotionId);
  if (!promotion) {
    return (
      <RecordGate
        barTitle="Promotion"
        query={query}
        subject="this offer"
        skeletonLayout="picture"
        missingState={MISSING_STATE}
      />
    );
  }

  const { from, until } = formatValidity(promotion);
  return (
    <HeroPage
      barTitle="Promotion"
      imageUrl={promotion.imageUrl}
      fallback={promotion.fallbackPicture}
      footer={club?.phone ? <CallClubBar phone={club.phone} /> : null}
    >
      <View style={layoutStyles.row}>
        <Badge label={formatEndBadge(promotion, today)} />
      </View>
      <PageTitle title={promotion.title} />
      <FreshnessNotice query={query} />
      <Paragraphs text={promotion.body} />
      <RowCard>
        <DetailRow icon="calendar-start-outline" title={from} caption="Offer starts" />
        <DetailRow icon="calendar-end-outline" title={until} caption="Offer ends" />
      </RowCard>
    </HeroPage>
  );
};

export default PromotionScreen;
