import { View } from 'react-native';
import { figurePropType } from '../../constants/season.constants.js';
import { formatCardDate, formatTotals } from '../../helpers/seasonText.helper.js';
import { formatCount } from '../../helpers/text.helper.js';
import useOpenSummary from '../../hooks/season/useOpenSummary.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/season/bestRoundCard.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import Icon from '../Icon.jsx';

const BestRoundCard = ({ best }) => {
  const openSummary = useOpenSummary();
  const { isLargeText } = useLayoutSize();
  return (
    <Card onPress={() => openSummary(best.card)} style={styles.card}>
      {!isLargeText && (
        <View style={styles.trophy}>
          <Icon name="trophy-outline" size={24} />
        </View>
      )}
      <View style={layoutStyles.fill}>
        <AppText variant="label" color="onAccentSoft">
          Best round · {formatCardDate(best.card, 'D MMMM')}
        </AppText>
        <AppText variant="heading" color="onAccent">
          {formatTotals(best.card.totals)}
        </AppText>
        <AppText variant="caption" color="onAccentSoft">
          from {formatCount(best.roundCount, 'complete round')}
        </AppText>
      </View>
      <Icon name="chevron-right" color="onAccent" />
    </Card>
  );
};

BestRoundCard.propTypes = { best: figurePropType.isRequired };

export default BestRoundCard;
