import PropTypes from 'prop-types';
import { View } from 'react-native';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { styles } from '../../styles/events/partySizeStepper.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import IconAction from '../IconAction.jsx';

const PartySizeStepper = ({ value, range, caption, onChange }) => {
  const { isLargeText } = useLayoutSize();
  const getKeyProps = (step, disabled) => ({
    color: 'accent',
    disabled,
    style: [styles.key, disabled && styles.disabledKey],
    onPress: () => onChange(value + step),
  });

  return (
    <View style={isLargeText ? layoutStyles.stack : layoutStyles.row}>
      <View style={!isLargeText && layoutStyles.fill}>
        <AppText variant="bodyStrong">Party size</AppText>
        <AppText variant="caption" color="inkMuted">
          {caption}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconAction icon="minus" label="Fewer guests" {...getKeyProps(-1, value <= range.min)} />
        <View accessible role="status" aria-label={`Party of ${value}`} aria-live="polite">
          <AppText variant="figureSmall" align="center" style={styles.value}>
            {value}
          </AppText>
        </View>
        <IconAction icon="plus" label="More guests" {...getKeyProps(1, value >= range.max)} />
      </View>
    </View>
  );
};

PartySizeStepper.propTypes = {
  value: PropTypes.number.isRequired,
  range: PropTypes.shape({ min: PropTypes.number, max: PropTypes.number }).isRequired,
  caption: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default PartySizeStepper;
