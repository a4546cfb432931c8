import PropTypes from 'prop-types';
import { formatCount } from '../../helpers/text.helper.js';
import SectionHeading from '../SectionHeading.jsx';
import FigureTable from './FigureTable.jsx';

const describeRow = (title, { won, halved, lost }) => ({
  title,
  cells: [{ value: won }, { value: halved }, { value: lost }],
});

const MatchRecordSection = ({ matchRecord }) => {
  const { total, opponents } = matchRecord;
  return (
    <>
      <SectionHeading
        title="Match record"
        detail={`from ${formatCount(total.roundCount, 'match', 'matches')}`}
      />
      <FigureTable
        headings={['Won', 'Halved', 'Lost']}
        rows={[
          describeRow('All matches', total),
          ...opponents.map((opponent) => describeRow(`v ${opponent.name}`, opponent)),
        ]}
      />
    </>
  );
};

MatchRecordSection.propTypes = { matchRecord: PropTypes.object.isRequired };

export default MatchRecordSection;
