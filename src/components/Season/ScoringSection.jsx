import PropTypes from 'prop-types';
import { formatSampleSize, formatShare } from '../../helpers/seasonText.helper.js';
import SectionHeading from '../SectionHeading.jsx';
import BarList from './BarList.jsx';

const CATEGORIES = [
  { type: 'birdie', label: 'Birdie or better', color: 'accent' },
  { type: 'par', label: 'Par', color: 'accent' },
  { type: 'bogey', label: 'Bogey', color: 'sandStrong' },
  { type: 'double', label: 'Double or worse', color: 'sandStrong' },
  { type: 'pickUp', label: 'Picked up', color: 'outline' },
];

const ScoringSection = ({ distribution }) => {
  const { counts, holeCount } = distribution;
  const categories = CATEGORIES.filter(({ type }) => type !== 'pickUp' || counts.pickUp > 0);
  const rows = categories.map(({ type, label, color }) => ({
    label,
    color,
    amount: counts[type],
    value: String(counts[type]),
    caption: formatShare(counts[type], holeCount),
  }));
  return (
    <>
      <SectionHeading
        title="Scoring"
        detail={`${holeCount} holes ${formatSampleSize(distribution)}`}
      />
      <BarList rows={rows} labelWidth={112} captionWidth={34} />
    </>
  );
};

ScoringSection.propTypes = { distribution: PropTypes.object.isRequired };

export default ScoringSection;
