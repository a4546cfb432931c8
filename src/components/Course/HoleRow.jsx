import PropTypes from 'prop-types';
import { View } from 'react-native';
import { holePropType, unitPropType } from '../../constants/coursePropTypes.constants.js';
import { getHoleFigures } from '../../golf/course/courseCard.js';
import { formatDistance } from '../../helpers/distanceText.helper.js';
import { formatHoleFigures, formatHoleTitle } from '../../helpers/holeText.helper.js';
import { UNIT_SYMBOLS } from '../../helpers/length.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { styles } from '../../styles/course/holeRow.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import Icon from '../Icon.jsx';
import HoleThumbnail from './HoleThumbnail.jsx';

const HoleRow = ({ hole, teeName, unit, onPress }) => {
  const { isLargeText, isNarrow } = useLayoutSize();
  const { par, strokeIndex, yards } = getHoleFigures(hole, teeName);
  return (
    <Card
      aria-label={`${formatHoleTitle(hole)}, ${formatHoleFigures(hole, teeName, unit)}`}
      onPress={onPress}
      style={styles.row}
    >
      {!(isLargeText && isNarrow) && <HoleThumbnail hole={hole} />}
      <AppText
        variant="title"
        color="accent"
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.number}
      >
        {hole.number}
      </AppText>
      <View style={[layoutStyles.fill, !isLargeText && layoutStyles.row]}>
        <View style={!isLargeText && layoutStyles.fill}>
          <AppText variant="bodyStrong">{hole.name || `Par ${par}`}</AppText>
          <AppText variant="small" color="inkSecondary">
            {hole.name ? `Par ${par} · SI ${strokeIndex}` : `SI ${strokeIndex}`}
          </AppText>
        </View>
        <View style={styles.length}>
          <AppText variant="heading">{formatDistance(yards, unit)}</AppText>
          <AppText variant="caption" color="inkSecondary">
            {UNIT_SYMBOLS[unit]}
          </AppText>
        </View>
      </View>
      {!isNarrow && <Icon name="chevron-right" color="inkSecondary" />}
    </Card>
  );
};

HoleRow.propTypes = {
  hole: holePropType.isRequired,
  teeName: PropTypes.string,
  unit: unitPropType.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default HoleRow;
