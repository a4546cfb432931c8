import PropTypes from 'prop-types';
import { memo } from 'react';
import Svg, { G } from 'react-native-svg';
import FairwayLayer from './FairwayLayer.jsx';
import GreenAndTeeLayer from './GreenAndTeeLayer.jsx';
import HazardLayer from './HazardLayer.jsx';
import RoughLayer from './RoughLayer.jsx';
import WaterLayer from './WaterLayer.jsx';

/** The ground. It has an Svg of its own, because any change repaints the whole of an Svg. */
const MapDrawing = ({ drawing }) => (
  <Svg {...drawing.size}>
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <RoughLayer {...drawing.rough} />
      <FairwayLayer {...drawing.fairway} />
      <WaterLayer {...drawing.water} />
      <GreenAndTeeLayer {...drawing.greenAndTees} />
      <HazardLayer {...drawing.hazards} />
    </G>
  </Svg>
);

MapDrawing.propTypes = {
  /** The result of buildDrawing. */
  drawing: PropTypes.objectOf(PropTypes.object).isRequired,
};

export default memo(MapDrawing);
