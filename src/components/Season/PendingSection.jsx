import PropTypes from 'prop-types';
import { MINIMUM_ROUNDS } from '../../golf/season/index.js';
import DetailRow from '../DetailRow.jsx';
import RowCard from '../RowCard.jsx';
import SectionHeading from '../SectionHeading.jsx';

const { eclectic, breakdown, form } = MINIMUM_ROUNDS;

const REQUIREMENTS = [
  { figure: 'eclectic', title: 'Eclectic', caption: `After ${eclectic} rounds` },
  {
    figure: 'distribution',
    title: 'Birdies, pars and bogeys',
    caption: `After ${breakdown} rounds`,
  },
  { figure: 'parAverages', title: 'Average by par', caption: `After ${breakdown} rounds` },
  { figure: 'holeAverages', title: 'Hole by hole', caption: `After ${breakdown} scores on a hole` },
  { figure: 'nines', title: 'Front against back', caption: `After ${breakdown} complete rounds` },
  { figure: 'form', title: 'Form', caption: `After ${form} complete rounds` },
  { figure: 'matchRecord', title: 'Match record', caption: 'After a match is played to a result' },
];

/** Lists the figures that have too few rounds, and what each needs. */
const PendingSection = ({ stats }) => {
  const pendingRequirements = REQUIREMENTS.filter(({ figure }) => stats[figure] === null);
  if (pendingRequirements.length === 0) return null;
  return (
    <>
      <SectionHeading title="With more rounds" />
      <RowCard>
        {pendingRequirements.map(({ figure, title, caption }) => (
          <DetailRow key={figure} icon="timer-sand" title={title} caption={caption} />
        ))}
      </RowCard>
    </>
  );
};

PendingSection.propTypes = { stats: PropTypes.object.isRequired };

export default PendingSection;
