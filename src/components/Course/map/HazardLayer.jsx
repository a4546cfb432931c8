import PropTypes from 'prop-types';
import { G, Path } from 'react-native-svg';
import { mapColors } from '../../../theme/mapColors.js';

const HazardLayer = ({ bunkerPath, treePath, treeHighlightPath, stakePath }) => (
  <G>
    <Path d={bunkerPath} stroke={mapColors.bunkerEdge} strokeWidth={4} />
    <Path d={bunkerPath} fill={mapColors.bunker} stroke={mapColors.bunker} strokeWidth={1.5} />
    <Path d={treePath} fill={mapColors.tree} />
    <Path d={treeHighlightPath} fill={mapColors.treeLight} />
    <Path d={stakePath} fill={mapColors.line} stroke={mapColors.flag} strokeWidth={2} />
  </G>
);

HazardLayer.propTypes = {
  bunkerPath: PropTypes.string.isRequired,
  treePath: PropTypes.string.isRequired,
  treeHighlightPath: PropTypes.string.isRequired,
  stakePath: PropTypes.string.isRequired,
};

export default HazardLayer;
