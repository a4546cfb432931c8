import PropTypes from 'prop-types';
import { View } from 'react-native';
import { DISTANCE_STATUSES } from '../../constants/distanceStatus.constants.js';
import useGreenDistances from '../../hooks/course/useGreenDistances.js';
import useHole from '../../hooks/course/useHole.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import usePreferences from '../../hooks/usePreferences.js';
import { MAX_TEXT_SCALE, styles } from '../../styles/course/distanceStrip.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import StripButton from './StripButton.jsx';
import StripFigure from './StripFigure.jsx';

/** Live distances on an accent background. Its height is the same in every location state. */
const DistanceStrip = ({ holeNumber, isCompact = false, onOpenGuide }) => {
  const { hole, query } = useHole(holeNumber);
  const { status, yards, openSettings } = useGreenDistances(hole);
  const { distanceUnit } = usePreferences();
  const { isNarrow } = useLayoutSize();
  const notice = DISTANCE_STATUSES[query.isLoading ? 'searching' : status];
  const hasSmallFigures = isCompact || isNarrow || !yards;
  const edgeProps = { unit: distanceUnit, variant: hasSmallFigures ? 'figureSmall' : 'figure' };

  return (
    <View style={[styles.strip, isCompact && styles.compact]}>
      <View style={layoutStyles.fill}>
        <View style={styles.figures}>
          <StripFigure label="Front" yards={yards?.front} {...edgeProps} />
          <StripFigure
            hasUnitSymbol
            label="Centre"
            yards={yards?.centre}
            pinYards={yards?.pin}
            unit={distanceUnit}
            variant={hasSmallFigures ? 'figure' : 'figureLarge'}
          />
          <StripFigure label="Back" yards={yards?.back} {...edgeProps} />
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
