import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/round/grid.styles.js';
import Touchable from '../Touchable.jsx';
import GridText from './GridText.jsx';

const GridHoleHeading = ({ hole, onOpenHole }) => {
  const number = <GridText color="onAccent">{hole}</GridText>;
  if (!onOpenHole) return <View style={styles.cell}>{number}</View>;
  return (
    <Touchable
      testID="grid-cell"
      aria-label={`Go to hole ${hole}`}
      onPress={() => onOpenHole(hole)}
      style={styles.cell}
    >
      {number}
    </Touchable>
  );
};

GridHoleHeading.propTypes = { hole: PropTypes.number.isRequired, onOpenHole: PropTypes.func };

export default GridHoleHeading;
