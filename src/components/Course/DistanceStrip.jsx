import PropTypes from 'prop-types';
import { View } from 'react-native';
import { DISTANCE_STATUSES } from '../../constants/distanceStatus.constants.js';
import { describeDistance, formatDistance } from '../../helpers/distanceText.helper.js';
import { UNIT_SYMBOLS } from '../../helpers/length.helper.js';
import useGreenDistances from '../../hooks/course/useGreenDistances.js';
import useHole from '../../hooks/course/useHole.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import usePreferences from '../../hooks/usePreferences.js';
import { MAX_TEXT_SCALE, styles } from '../../styles/course/distanceStrip.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import StripButton from './StripButton.jsx';

const GREEN_TARGETS = [
  { key: 'front', label: 'Front', variant: 'figure', compactVariant: 'figureSmall' },
  { key: 'centre', label: 'Centre', variant: 'figureLarge', compactVariant: 'figure' },
  { key: 'back', label: 'Back', variant: 'figure', compactVariant: 'figureSmall' },
];
const PIN_TARGET = { key: 'pin', label: 'Pin', variant: 'figure', compactVariant: 'figureSmall' };

/** Live distances on an accent background. Its height is the same in every location state. */
const DistanceStrip = ({ holeNumber, isCompact = false, onOpenGuide }) => {
  const { hole, query } = useHole(holeNumber);
  const { status, yards, openSettings } = useGreenDistances(hole);
  const { distanceUnit } = usePreferences();
  const { isNarrow } = useLayoutSize();
  const notice = DISTANCE_STATUSES[query.isLoading ? 'searching' : status];
  const hasPin = Number.isFinite(yards?.pin);
  const targets = hasPin ? [...GREEN_TARGETS, PIN_TARGET] : GREEN_TARGETS;
  const hasSmallFigures = isCompact || isNarrow || !yards;

  return (
    <View style={[styles.strip, isCompact && styles.compact]}>
      <View style={layoutStyles.fill}>
        <View style={styles.figures}>
          {targets.map(({ key, label, variant, compactVariant }) => (
            <View
              key={key}
              accessible
              role="group"
              aria-label={describeDistance(label, yards?.[key], distanceUnit)}
              style={styles.target}
            >
              <View style={styles.figure}>
                <AppText
                  variant={hasSmallFigures ? compactVariant : variant}
                  color="onAccent"
                  maxFontSizeMultiplier={1}
                >
                  {formatDistance(yards?.[key], distanceUnit)}
                  {yards && key === 'centre' && (
                    <AppText color="onAccentSoft" maxFontSizeMultiplier={1} style={styles.unit}>
                      {` ${UNIT_SYMBOLS[distanceUnit]}`}
                    </AppText>
                  )}
                </AppText>
              </View>
              {yards && (
                <AppText
                  variant="label"
                  color="onAccentSoft"
                  maxFontSizeMultiplier={MAX_TEXT_SCALE}
                >
                  {label}
                </AppText>
              )}
            </View>
          ))}
        </View>
        {notice && (
          <AppText
            variant="smallStrong"
            color="onAccentSoft"
            align="center"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {notice.title}
          </AppText>
        )}
      </View>
      {notice?.hasSettingsButton && (
        <StripButton icon="cog-outline" label="Settings" onPress={openSettings} />
      )}
      <StripButton icon="map-outline" label="Guide" onPress={onOpenGuide} />
    </View>
  );
};

DistanceStrip.propTypes = {
  holeNumber: PropTypes.number.isRequired,
  isCompact: PropTypes.bool,
  onOpenGuide: PropTypes.func.isRequired,
};

export default DistanceStrip;
