import PropTypes from 'prop-types';
import { G } from 'react-native-svg';
import { teeColors } from '../../../theme/index.js';
import { mapColors } from '../../../theme/mapColors.js';
import MapPath from './MapPath.jsx';

const GreenAndTeeLayer = ({ greenPath, collarWidth, teePath, teeMarkers }) => (
  <G>
    <MapPath d={greenPath} stroke={mapColors.collar} strokeWidth={2 * collarWidth} />
    <MapPath d={greenPath} fill={mapColors.green} />
    <MapPath d={teePath} fill={mapColors.teeBox} stroke={mapColors.teeBox} strokeWidth={5} />
    {teeMarkers.map(({ teeName, path }) => (
      <MapPath key={teeName} d={path} fill={teeColors[teeName.toLowerCase()] ?? teeColors.silver} />
    ))}
  </G>
);

GreenAndTeeLayer.propTypes = {
  greenPath: PropTypes.string.isRequired,
  collarWidth: PropTypes.number.isRequired,
  teePath: PropTypes.string.isRequired,
  teeMarkers: PropTypes.arrayOf(PropTypes.object).isRequired,
};

export default GreenAndTeeLayer;
