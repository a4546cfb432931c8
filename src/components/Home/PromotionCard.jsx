import PropTypes from 'prop-types';
import { View } from 'react-native';
import { formatEndBadge, getSummary } from '../../helpers/promotion.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { COMPACT_PICTURE_SOURCE_WIDTH, styles } from '../../styles/home/promotionCard.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import Badge from '../Badge.jsx';
import Card from '../Card.jsx';
import ClubImage from '../ClubImage.jsx';

/** The first card has its picture on top; the rest have it at the side, where text size allows. */
const PromotionCard = ({ promotion, isFirst, today, onPress }) => {
  const { isLargeText } = useLayoutSize();
  const isCompact = !isFirst && !isLargeText;
  const endBadge = <Badge label={formatEndBadge(promotion, today)} />;
  return (
    <Card padding="none" onPress={onPress} style={isCompact && styles.compactCard}>
      <ClubImage
        url={promotion.imageUrl}
        fallback={promotion.fallbackPicture}
        width={isCompact ? COMPACT_PICTURE_SOURCE_WIDTH : undefined}
        style={isCompact ? styles.compactPicture : styles.picture}
      />
      <View style={[styles.body, isCompact && layoutStyles.fill]}>
        <View style={[layoutStyles.wrappingRow, layoutStyles.spread]}>
          <AppText variant="bodyStrong" style={layoutStyles.shrink}>
            {promotion.title}
          </AppText>
          {!isCompact && endBadge}
        </View>
        <AppText variant="small" color="inkSecondary" numberOfLines={isLargeText ? 6 : 3}>
          {getSummary(promotion)}
        </AppText>
        {isCompact && <View style={styles.compactBadge}>{endBadge}</View>}
      </View>
    </Card>
  );
};

PromotionCard.propTypes = {
  promotion: PropTypes.shape({
    title: PropTypes.string,
    imageUrl: PropTypes.string,
    fallbackPicture: PropTypes.string,
  }).isRequired,
  isFirst: PropTypes.bool.isRequired,
  today: PropTypes.object.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default PromotionCard;
