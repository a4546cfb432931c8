import PropTypes from 'prop-types';
import { G } from 'react-native-svg';
import { mapColors } from '../../../theme/mapColors.js';
import ClippedGroup from './ClippedGroup.jsx';
import MapPath from './MapPath.jsx';

const WaterLayer = ({ areaPath, beachPath, wavePath, streamPath, streamWidth }) => (
  <G>
    <MapPath d={beachPath} stroke={mapColors.shore} strokeWidth={26} />
    <MapPath d={areaPath} stroke={mapColors.shore} strokeWidth={5} />
    <MapPath d={streamPath} stroke={mapColors.shore} strokeWidth={streamWidth + 4} />
    <MapPath d={beachPath} stroke={mapColors.surf} strokeWidth={4} />
    <MapPath d={streamPath} stroke={mapColors.water} strokeWidth={streamWidth} />
    <MapPath d={areaPath} fill={mapColors.water} />
    <ClippedGroup path={areaPath}>
      <MapPath d={areaPath} stroke={mapColors.shallows} strokeWidth={7} />
      <MapPath d={beachPath} stroke={mapColors.shallows} strokeWidth={16} />
    </ClippedGroup>
    <MapPath d={wavePath} stroke={mapColors.wave} strokeWidth={1.2} />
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
