import PropTypes from 'prop-types';
import { View } from 'react-native';
import { describeStrokes } from '../../helpers/holeScoreText.helper.js';
import { styles } from '../../styles/round/grid.styles.js';
import GridScoreCell from './GridScoreCell.jsx';
import GridText from './GridText.jsx';

const LEADER_APPEARANCES = {
  A: { color: 'accent', style: styles.leadOfA },
  B: { color: 'sandInk', style: styles.leadOfB },
};

/** The cell of `row` (see helpers/cardTable.helper.js) for one hole. */
const GridCell = ({ row, hole, scale, onOpenDialog }) => {
  const cell = row.cells[hole];
  if (row.kind === 'strokes') {
    return (
      <GridScoreCell
        label={`${row.label}, hole ${hole}, ${describeStrokes(cell)}`}
        playerId={row.card.id}
        hole={hole}
        par={cell.par}
        strokes={cell.strokes}
        isPlayed={cell.isPlayed}
        strokesReceived={cell.matchStrokes}
        scale={scale}
        onOpenDialog={onOpenDialog}
      />
    );
  }
  if (row.kind === 'match') {
    const { color = 'inkSecondary', style } = LEADER_APPEARANCES[cell?.leader] ?? {};
    return (
      <View style={styles.cell}>
        <View style={[styles.standing, style]}>
          <GridText variant="tab" color={color}>
            {cell?.text}
          </GridText>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.cell}>
      <GridText variant={row.kind === 'par' ? 'captionStrong' : 'caption'} color="inkSecondary">
        {cell}
      </GridText>
    </View>
  );
};

GridCell.propTypes = {
  row: PropTypes.shape({
    kind: PropTypes.string.isRequired,
    label: PropTypes.string.isRequired,
    cells: PropTypes.object.isRequired,
    card: PropTypes.shape({ id: PropTypes.string }),
  }).isRequired,
  hole: PropTypes.number.isRequired,
  scale: PropTypes.number.isRequired,
  onOpenDialog: PropTypes.func,
};

export default GridCell;
