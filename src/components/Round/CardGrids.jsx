import { roundPropType } from '../../constants/round.constants.js';
import {
  listCourseRows,
  listMatchRows,
  listNines,
  listPlayerRows,
} from '../../helpers/cardTable.helper.js';
import NineGrid from './NineGrid.jsx';

/** A grid for each nine played. Points get rows of their own only where they decide the round. */
const CardGrids = ({ round, ...gridProps }) => {
  const playerRows = listPlayerRows(round).filter(
    (row) => row.kind !== 'points' || round.format === 'stableford',
  );
  const rows = [...listCourseRows(round), ...playerRows, ...listMatchRows(round)];
  return listNines(round).map((nine) => (
    <NineGrid key={nine.key} nine={nine} rows={rows} {...gridProps} />
  ));
};

CardGrids.propTypes = { round: roundPropType.isRequired };

export default CardGrids;
