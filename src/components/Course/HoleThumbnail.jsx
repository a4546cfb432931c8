import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { holePropType } from '../../constants/coursePropTypes.constants.js';
import { isHoleMapped } from '../../golf/course/distances.js';
import { buildThumbnail, THUMBNAIL_SIZE } from '../../helpers/holeThumbnail.helper.js';
import { styles } from '../../styles/course/holeThumbnail.styles.js';
import { colors } from '../../theme/index.js';
import { mapColors } from '../../theme/mapColors.js';
import Icon from '../Icon.jsx';
import MapPath from './map/MapPath.jsx';

/** A small emblem of `hole`; a flag when the hole is missing or not mapped. */
const HoleThumbnail = ({ hole, size = THUMBNAIL_SIZE }) => {
  const frameStyle = [styles.frame, { width: size, height: size }];
  if (!isHoleMapped(hole)) {
    return (
      <View aria-hidden style={frameStyle}>
        <Icon name="golf" size={size / 2} color="accent" />
      </View>
    );
  }

  const { tee, green, ...paths } = buildThumbnail(hole);
  return (
    <View aria-hidden style={frameStyle}>
      <Svg width={size} height={size} viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <MapPath d={paths.corridorPath} stroke={mapColors.semiRough} strokeWidth={17} />
          <MapPath d={paths.waterPath} stroke={mapColors.shore} strokeWidth={4} />
          <MapPath d={paths.waterPath} fill={mapColors.water} />
          <MapPath d={paths.fairwayPath} stroke={mapColors.fairway} strokeWidth={10} />
          <MapPath d={paths.streamPath} stroke={mapColors.water} strokeWidth={2} />
        </G>
        <MapPath d={paths.bunkerPath} fill={mapColors.bunker} />
        <Rect x={tee.x - 3.5} y={tee.y - 2} width={7} height={6} rx={2} fill={mapColors.collar} />
        <Circle cx={green.x} cy={green.y} r={7.5} fill={mapColors.collar} />
        <Circle cx={green.x} cy={green.y} r={5.5} fill={mapColors.green} />
        <Circle cx={green.x} cy={green.y} r={1.4} fill={colors.ink} />
      </Svg>
    </View>
  );
};

HoleThumbnail.propTypes = { hole: holePropType, size: PropTypes.number };

export default memo(HoleThumbnail);
