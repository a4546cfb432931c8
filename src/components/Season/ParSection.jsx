import PropTypes from 'prop-types';
import { formatAverage, formatSampleSize } from '../../helpers/seasonText.helper.js';
import SectionHeading from '../SectionHeading.jsx';
import StatTiles from './StatTiles.jsx';

const describeTile = (figure) => ({
  value: formatAverage(figure.average),
  label: `Par ${figure.par}s`,
  caption: formatSampleSize(figure),
});

const ParSection = ({ parAverages }) => (
  <>
    <SectionHeading title="Average by par" detail="pick-ups left out" />
    <StatTiles tiles={parAverages.map(describeTile)} />
  </>
);

ParSection.propTypes = { parAverages: PropTypes.arrayOf(PropTypes.object).isRequired };

export default ParSection;
