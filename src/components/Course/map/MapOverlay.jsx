import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { pointPropType } from '../../../constants/coursePropTypes.constants.js';
import { buildDotPath, buildGlyphPath, buildLinePath } from '../../../helpers/svgPath.helper.js';
import { colors } from '../../../theme/index.js';
import { mapColors } from '../../../theme/mapColors.js';
import MapPath from './MapPath.jsx';

const FLAGSTICK_GLYPH = 'v-34';
const PENNANT_GLYPH = 'm0 -34l19 6.5l-19 6.5z';

/** What can move: the player, the measured point, the flag and the labels' leader lines. */
const MapOverlay = ({ size, markers, labels, isFromPlayer }) => {
  const { lineOfPlay, front, centre, back, flag, origin, target } = markers;
  const leaderPath = labels.map(({ leader }) => buildLinePath(leader)).join('');
  const anchors = labels.map(({ anchor }) => anchor);
  const hasShotLine = isFromPlayer || Boolean(target);
  const shotLine = [origin, target, centre].filter(Boolean);
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <G fill="none" stroke={mapColors.line} strokeLinecap="round" strokeLinejoin="round">
        <MapPath
          d={buildLinePath(lineOfPlay)}
          strokeWidth={1.5}
          strokeDasharray="1.5 5.5"
          strokeOpacity={hasShotLine ? 0.45 : 1}
        />
        {hasShotLine && <MapPath d={buildLinePath(shotLine)} strokeWidth={2.2} />}
        {target && (
          <MapPath d={buildDotPath([target], 10)} fill={mapColors.halo} strokeWidth={2.5} />
        )}
      </G>
      <MapPath d={leaderPath} fill="none" stroke={colors.ink} strokeWidth={1} />
      <MapPath d={buildDotPath([...anchors, front, centre, back], 1.7)} fill={colors.ink} />
      {isFromPlayer && (
        <G testID="player-dot">
          <MapPath d={buildDotPath([origin], 18)} fill={mapColors.halo} />
          <MapPath d={buildDotPath([origin], 10)} fill={mapColors.line} />
          <MapPath d={buildDotPath([origin], 7)} fill={colors.ink} />
        </G>
      )}
      <MapPath d={buildGlyphPath([flag], PENNANT_GLYPH)} fill={mapColors.flag} />
      <MapPath d={buildGlyphPath([flag], FLAGSTICK_GLYPH)} stroke={colors.ink} strokeWidth={1.6} />
      <MapPath d={buildDotPath([flag], 2.6)} fill={colors.ink} />
    </Svg>
  );
};

MapOverlay.propTypes = {
  size: PropTypes.objectOf(PropTypes.number).isRequired,
  markers: PropTypes.shape({
    lineOfPlay: PropTypes.arrayOf(pointPropType).isRequired,
    front: pointPropType.isRequired,
    centre: pointPropType.isRequired,
    back: pointPropType.isRequired,
    flag: pointPropType.isRequired,
    origin: pointPropType.isRequired,
    target: pointPropType,
  }).isRequired,
  labels: PropTypes.arrayOf(PropTypes.object).isRequired,
  isFromPlayer: PropTypes.bool.isRequired,
};

export default MapOverlay;
