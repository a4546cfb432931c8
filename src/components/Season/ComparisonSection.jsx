import PropTypes from 'prop-types';
import { formatAverage, NO_FIGURE } from '../../helpers/seasonText.helper.js';
import { formatCount } from '../../helpers/text.helper.js';
import SectionHeading from '../SectionHeading.jsx';
import ChangeBadge from './ChangeBadge.jsx';
import FigureTable from './FigureTable.jsx';

function describeCell(figure, formatValue) {
  if (!figure) return { value: NO_FIGURE };
  return { value: formatValue(figure.value), caption: formatCount(figure.roundCount, 'round') };
}

const describeRow = (title, { current, previous, change }, formatValue) => ({
  title,
  badge: change && <ChangeBadge change={change} formatSize={formatValue} />,
  cells: [describeCell(current, formatValue), describeCell(previous, formatValue)],
});

const ComparisonSection = ({ comparison, year, previousYear }) => {
  const { roundCount, averageGross, averagePoints, bestGross } = comparison;
  return (
    <>
      <SectionHeading title={`Against ${previousYear}`} />
      <FigureTable
        headings={[String(year), String(previousYear)]}
        rows={[
          {
            title: 'Rounds',
            cells: [{ value: roundCount.current }, { value: roundCount.previous }],
          },
          describeRow('Average gross', averageGross, formatAverage),
          describeRow('Average points', averagePoints, formatAverage),
          describeRow('Best gross', bestGross, String),
        ]}
      />
    </>
  );
};

ComparisonSection.propTypes = {
  comparison: PropTypes.object.isRequired,
  year: PropTypes.number.isRequired,
  previousYear: PropTypes.number.isRequired,
};

export default ComparisonSection;
