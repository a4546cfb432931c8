import PropTypes from 'prop-types';
import { G, Path } from 'react-native-svg';
import { mapColors } from '../../../theme/mapColors.js';
import ClippedGroup from './ClippedGroup.jsx';

const WaterLayer = ({ areaPath, beachPath, wavePath, streamPath, streamWidth }) => (
  <G>
    <Path d={beachPath} stroke={mapColors.shore} strokeWidth={26} />
    <Path d={areaPath} stroke={mapColors.shore} strokeWidth={5} />
    <Path d={streamPath} stroke={mapColors.shore} strokeWidth={streamWidth + 4} />
    <Path d={beachPath} stroke={mapColors.surf} strokeWidth={4} />
    <Path d={streamPath} stroke={mapColors.water} strokeWidth={streamWidth} />
    <Path d={areaPath} fill={mapColors.water} />
    <ClippedGroup path={areaPath}>
      <Path d={areaPath} stroke={mapColors.shallows} strokeWidth={5} />
      <Path d={beachPath} stroke={mapColors.shallows} strokeWidth={16} />
    </ClippedGroup>
    <Path d={wavePath} stroke={mapColors.wave} strokeWidth={1.2} />
  </G>
);

WaterLayer.propTypes = {
  areaPath: PropTypes.string.isRequired,
  beachPath: PropTypes.string.isRequired,
  wavePath: PropTypes.string.isRequired,
  streamPath: PropTypes.string.isRequired,
  streamWidth: PropTypes.number.isRequired,
};

export default WaterLayer;
