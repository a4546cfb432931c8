import PropTypes from 'prop-types';
import { formatCount } from '../../helpers/text.helper.js';
import useCsvExport from '../../hooks/season/useCsvExport.js';
import DetailRow from '../DetailRow.jsx';

const CsvExportRow = ({ year }) => {
  const { roundCount, exportFile } = useCsvExport(year);
  return (
    <DetailRow
      icon="file-table-outline"
      title={`Send ${year} as CSV`}
      caption={`${formatCount(roundCount, 'round')}, every player and hole`}
      onPress={roundCount > 0 ? exportFile : undefined}
    />
  );
};

CsvExportRow.propTypes = { year: PropTypes.number.isRequired };

export default CsvExportRow;
