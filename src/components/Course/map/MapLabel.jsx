import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../../styles/course/holeMap.styles.js';
import { layoutStyles } from '../../../styles/layout.styles.js';
import AppText from '../../AppText.jsx';

/** Its text keeps one size, so that it fits `box`. The hazard list repeats it at any text size. */
const MapLabel = ({ box, name, value, isMeasurement }) => {
  const color = isMeasurement ? 'onAccent' : 'ink';
  return (
    <View testID="map-label" style={[styles.label, isMeasurement && styles.measurementLabel, box]}>
      {name ? (
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
          style={layoutStyles.shrink}
        >
          {name}
        </AppText>
      ) : null}
      <AppText variant="smallStrong" color={color} allowFontScaling={false}>
        {value}
      </AppText>
    </View>
  );
};

MapLabel.propTypes = {
  box: PropTypes.objectOf(PropTypes.number).isRequired,
  name: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  isMeasurement: PropTypes.bool.isRequired,
};

export default MapLabel;
