import PropTypes from 'prop-types';
import { View } from 'react-native';
import { unitPropType } from '../../constants/coursePropTypes.constants.js';
import { describeDistance, formatDistance } from '../../helpers/distanceText.helper.js';
import { UNIT_SYMBOLS } from '../../helpers/length.helper.js';
import { joinDetails } from '../../helpers/text.helper.js';
import { MAX_TEXT_SCALE, styles } from '../../styles/course/distanceStrip.styles.js';
import AppText from '../AppText.jsx';

/** One distance above its `label`. `pinYards` replaces the label: a fourth figure does not fit. */
const StripFigure = ({ label, yards, pinYards, unit, variant, hasUnitSymbol = false }) => {
  const isLive = Number.isFinite(yards);
  const hasPin = Number.isFinite(pinYards);
  const description = joinDetails([
    describeDistance(label, yards, unit),
    hasPin && describeDistance('Pin', pinYards, unit),
  ]);
  return (
    <View accessible role="group" aria-label={description} style={styles.target}>
      <View style={styles.figure}>
        <AppText variant={variant} color="onAccent" maxFontSizeMultiplier={1}>
          {formatDistance(yards, unit)}
          {isLive && hasUnitSymbol && (
            <AppText color="onAccentSoft" maxFontSizeMultiplier={1} style={styles.unit}>
              {` ${UNIT_SYMBOLS[unit]}`}
            </AppText>
          )}
        </AppText>
      </View>
      {isLive && (
        <AppText
          variant="label"
          color={hasPin ? 'ink' : 'onAccentSoft'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={hasPin && styles.pin}
        >
          {hasPin ? `Pin ${formatDistance(pinYards, unit)}` : label}
        </AppText>
      )}
    </View>
  );
};

StripFigure.propTypes = {
  label: PropTypes.string.isRequired,
  yards: PropTypes.number,
  pinYards: PropTypes.number,
  unit: unitPropType.isRequired,
  variant: PropTypes.string.isRequired,
  hasUnitSymbol: PropTypes.bool,
};

export default StripFigure;
