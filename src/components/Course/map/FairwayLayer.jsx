import PropTypes from 'prop-types';
import { G } from 'react-native-svg';
import { mapColors } from '../../../theme/mapColors.js';
import ClippedGroup from './ClippedGroup.jsx';
import MapPath from './MapPath.jsx';

const FairwayLayer = ({ areaPath, stripePath, stripeWidth }) => (
  <G>
    <MapPath d={areaPath} fill={mapColors.fairway} stroke={mapColors.fairway} strokeWidth={2} />
    <ClippedGroup path={areaPath}>
      <MapPath d={stripePath} stroke={mapColors.fairwayStripe} strokeWidth={stripeWidth} />
    </ClippedGroup>
  </G>
);

FairwayLayer.propTypes = {
  areaPath: PropTypes.string.isRequired,
  stripePath: PropTypes.string.isRequired,
  stripeWidth: PropTypes.number.isRequired,
};

export default FairwayLayer;
