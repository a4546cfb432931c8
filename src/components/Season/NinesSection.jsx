import PropTypes from 'prop-types';
import { describeToPar, formatAverage, formatSampleSize } from '../../helpers/seasonText.helper.js';
import SectionHeading from '../SectionHeading.jsx';
import StatTiles from './StatTiles.jsx';

const describeTile = (label, { average, toPar }) => ({
  value: formatAverage(average),
  label,
  caption: describeToPar(toPar),
});

const NinesSection = ({ nines }) => (
  <>
    <SectionHeading title="Front against back" detail={formatSampleSize(nines)} />
    <StatTiles
      tiles={[describeTile('Front nine', nines.front), describeTile('Back nine', nines.back)]}
    />
  </>
);

NinesSection.propTypes = { nines: PropTypes.object.isRequired };

export default NinesSection;
