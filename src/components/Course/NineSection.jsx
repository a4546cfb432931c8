import PropTypes from 'prop-types';
import { View } from 'react-native';
import { holePropType, unitPropType } from '../../constants/coursePropTypes.constants.js';
import { sumHoleFigures } from '../../golf/course/courseCard.js';
import { formatTotals } from '../../helpers/holeText.helper.js';
import { styles } from '../../styles/course/holeRow.styles.js';
import SectionHeading from '../SectionHeading.jsx';
import HoleRow from './HoleRow.jsx';

const NineSection = ({ title, holes, teeName, unit, onOpenHole }) => {
  if (holes.length === 0) return null;
  const totals = formatTotals(sumHoleFigures(holes, teeName), unit);
  return (
    <View style={styles.list}>
      <SectionHeading variant="label" title={title} detail={totals} />
      {holes.map((hole) => (
        <HoleRow
          key={hole.number}
          hole={hole}
          teeName={teeName}
          unit={unit}
          onPress={() => onOpenHole(hole.number)}
        />
      ))}
    </View>
  );
};

NineSection.propTypes = {
  title: PropTypes.string.isRequired,
  holes: PropTypes.arrayOf(holePropType).isRequired,
  teeName: PropTypes.string,
  unit: unitPropType.isRequired,
  onOpenHole: PropTypes.func.isRequired,
};

export default NineSection;
