import PropTypes from 'prop-types';
import { View } from 'react-native';
import { unitPropType, yardagesPropType } from '../../../constants/coursePropTypes.constants.js';
import { getErrorYards } from '../../../golf/course/distances.js';
import { describeOrigin } from '../../../helpers/distanceText.helper.js';
import { formatLength } from '../../../helpers/length.helper.js';
import { styles } from '../../../styles/course/holeMap.styles.js';
import { layoutStyles } from '../../../styles/layout.styles.js';
import AppText from '../../AppText.jsx';
import Icon from '../../Icon.jsx';

function describeAccuracy(fix, unit) {
  const errorYards = getErrorYards(fix);
  return errorYards >= 1 ? `GPS ±${formatLength(errorYards, unit)}` : 'GPS';
}

/** Says what the map's labels are measured from: the GPS fix or a tee. */
const OriginChip = ({ yardages, unit, box }) => (
  <View style={[styles.chipArea, box]}>
    <View style={styles.chip}>
      <Icon name={yardages.isFromPlayer ? 'crosshairs-gps' : 'golf-tee'} size={14} />
      <AppText
        variant="captionStrong"
        numberOfLines={1}
        allowFontScaling={false}
        style={layoutStyles.shrink}
      >
        {yardages.isFromPlayer ? describeAccuracy(yardages.origin, unit) : describeOrigin(yardages)}
      </AppText>
    </View>
  </View>
);

OriginChip.propTypes = {
  yardages: yardagesPropType.isRequired,
  unit: unitPropType.isRequired,
  box: PropTypes.objectOf(PropTypes.number).isRequired,
};

export default OriginChip;
