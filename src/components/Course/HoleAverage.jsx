import PropTypes from 'prop-types';
import { formatAverage } from '../../helpers/seasonText.helper.js';
import { formatCount } from '../../helpers/text.helper.js';
import useHoleAverage from '../../hooks/season/useHoleAverage.js';
import AppText from '../AppText.jsx';
import DetailRow from '../DetailRow.jsx';
import RowCard from '../RowCard.jsx';

const HoleAverage = ({ holeNumber }) => {
  const holeAverage = useHoleAverage(holeNumber);
  if (!holeAverage) return null;
  return (
    <RowCard>
      <DetailRow
        icon="chart-line"
        title="Your average here"
        caption={`From ${formatCount(holeAverage.roundCount, 'round')} this season`}
      >
        <AppText variant="figureSmall" color="accent">
          {formatAverage(holeAverage.average)}
        </AppText>
      </DetailRow>
    </RowCard>
  );
};

HoleAverage.propTypes = { holeNumber: PropTypes.number.isRequired };

export default HoleAverage;
