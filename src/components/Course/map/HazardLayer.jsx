import PropTypes from 'prop-types';
import { G } from 'react-native-svg';
import { mapColors } from '../../../theme/mapColors.js';
import MapPath from './MapPath.jsx';

const HazardLayer = ({ bunkerPath, treePath, treeHighlightPath, stakePath }) => (
  <G>
    <MapPath d={bunkerPath} stroke={mapColors.bunkerEdge} strokeWidth={4} />
    <MapPath d={bunkerPath} fill={mapColors.bunker} stroke={mapColors.bunker} strokeWidth={1.5} />
    <MapPath d={treePath} fill={mapColors.tree} />
    <MapPath d={treeHighlightPath} fill={mapColors.treeLight} />
    <MapPath d={stakePath} fill={mapColors.line} stroke={mapColors.flag} strokeWidth={2} />
  </G>
);

HazardLayer.propTypes = {
  bunkerPath: PropTypes.string.isRequired,
  treePath: PropTypes.string.isRequired,
  treeHighlightPath: PropTypes.string.isRequired,
  stakePath: PropTypes.string.isRequired,
};

export default HazardLayer;
