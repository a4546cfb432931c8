import PropTypes from 'prop-types';
import { G } from 'react-native-svg';
import { mapColors } from '../../../theme/mapColors.js';
import MapPath from './MapPath.jsx';

const RoughLayer = ({
  contourPaths,
  tuftPath,
  corridorPath,
  corridorWidth,
  mownPath,
  semiRoughWidth,
}) => (
  <G>
    {mapColors.contours.map((color, level) => (
      <MapPath key={color} d={contourPaths[level]} fill={color} />
    ))}
    <MapPath d={tuftPath} stroke={mapColors.tuft} strokeWidth={1.1} />
    <MapPath d={corridorPath} stroke={mapColors.semiRough} strokeWidth={corridorWidth} />
    <MapPath d={mownPath} stroke={mapColors.semiRough} strokeWidth={2 * semiRoughWidth} />
  </G>
);

RoughLayer.propTypes = {
  contourPaths: PropTypes.arrayOf(PropTypes.string).isRequired,
  tuftPath: PropTypes.string.isRequired,
  corridorPath: PropTypes.string.isRequired,
  corridorWidth: PropTypes.number.isRequired,
  mownPath: PropTypes.string.isRequired,
  semiRoughWidth: PropTypes.number.isRequired,
};

export default RoughLayer;
