import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import { styles } from '../../styles/round/grid.styles.js';
import Touchable from '../Touchable.jsx';
import ScoreMark from './ScoreMark.jsx';
import StrokeDots from './StrokeDots.jsx';

const MARK_SIZE = 24;
const DOT_SIZE = 4;

/** A score, or the strokes to be received on a hole not yet played. Editable with `onOpenDialog`. */
const GridScoreCell = (props) => {
  const { label, playerId, hole, par, strokes, isPlayed, strokesReceived, scale, onOpenDialog } =
    props;
  const content = isPlayed ? (
    <ScoreMark strokes={strokes} par={par} size={MARK_SIZE * scale} />
  ) : (
    <StrokeDots count={strokesReceived} size={DOT_SIZE * scale} />
  );
  if (!onOpenDialog) {
    return (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      testID="grid-cell"
      aria-label={label}
      onPress={() => onOpenDialog({ name: 'score', playerId, hole })}
      style={styles.cell}
    >
      {content}
    </Touchable>
  );
};

GridScoreCell.propTypes = {
  label: PropTypes.string.isRequired,
  playerId: PropTypes.string.isRequired,
  hole: PropTypes.number.isRequired,
  par: PropTypes.number.isRequired,
  strokes: PropTypes.number,
  isPlayed: PropTypes.bool.isRequired,
  strokesReceived: PropTypes.number.isRequired,
  scale: PropTypes.number.isRequired,
  onOpenDialog: PropTypes.func,
};

export default memo(GridScoreCell);
