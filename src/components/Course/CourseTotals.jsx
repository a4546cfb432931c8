import PropTypes from 'prop-types';
import { View } from 'react-native';
import { holePropType, unitPropType } from '../../constants/coursePropTypes.constants.js';
import { splitNines, sumHoleFigures } from '../../golf/course/courseCard.js';
import { formatTotals } from '../../helpers/holeText.helper.js';
import { formatLength } from '../../helpers/length.helper.js';
import { styles } from '../../styles/course/courseTotals.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';

const CourseTotals = ({ holes, teeName, unit }) => {
  const { frontNine, backNine } = splitNines(holes);
  const columns = Object.entries({ Out: frontNine, In: backNine, Total: holes })
    .filter(([, columnHoles]) => columnHoles.length > 0)
    .map(([label, columnHoles]) => ({ label, totals: sumHoleFigures(columnHoles, teeName) }));
  return (
    <Card style={styles.card}>
      {columns.map(({ label, totals }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatTotals(totals, unit)}`}
          style={styles.column}
        >
          <AppText variant="label" color="onAccentSoft">
            {label}
          </AppText>
          {totals.yards !== null && (
            <AppText variant="heading" color="onAccent">
              {formatLength(totals.yards, unit)}
            </AppText>
          )}
          <AppText variant="small" color="onAccentSoft">{`Par ${totals.par}`}</AppText>
        </View>
      ))}
    </Card>
  );
};

CourseTotals.propTypes = {
  holes: PropTypes.arrayOf(holePropType).isRequired,
  teeName: PropTypes.string,
  unit: unitPropType.isRequired,
};

export default CourseTotals;
