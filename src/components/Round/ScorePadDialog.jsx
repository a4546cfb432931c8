import PropTypes from 'prop-types';
import { View } from 'react-native';
import { roundPropType } from '../../constants/round.constants.js';
import { scoreStoredRound, STROKE_RANGE } from '../../golf/index.js';
import { describeStrokesReceived } from '../../helpers/holeScoreText.helper.js';
import { joinDetails } from '../../helpers/text.helper.js';
import { styles } from '../../styles/round/dialog.styles.js';
import ActionButton from '../ActionButton.jsx';
import AppDialog from '../AppDialog.jsx';
import AppText from '../AppText.jsx';
import NumberPad from './NumberPad.jsx';

const STROKE_COUNTS = Array.from({ length: STROKE_RANGE.max }, (_, index) => index + 1);

const ScorePadDialog = ({ round, playerId, hole, onChange, onDismiss }) => {
  const card = scoreStoredRound(round).players.find(({ id }) => id === playerId);
  const { par, strokes, matchStrokes, isPlayed } = card.holes.find(({ number }) => number === hole);
  const setStrokes = (value) => onChange({ type: 'setStrokes', playerId, hole, strokes: value });
  return (
    <AppDialog title={card.name} onDismiss={onDismiss}>
      <AppText color="inkSecondary">
        {joinDetails([`Hole ${hole}`, `Par ${par}`, describeStrokesReceived(matchStrokes)])}
      </AppText>
      <NumberPad
        label="Strokes"
        numbers={STROKE_COUNTS}
        value={strokes}
        captions={{ [par]: 'Par' }}
        onChange={setStrokes}
      />
      <View style={styles.buttonRow}>
        <ActionButton
          label="Pick up"
          mode="secondary"
          onPress={() => setStrokes(null)}
          style={styles.rowButton}
        />
        <ActionButton
          label="Clear"
          mode="secondary"
          disabled={!isPlayed}
          onPress={() => setStrokes(undefined)}
          style={styles.rowButton}
        />
      </View>
      <ActionButton label="Cancel" mode="text" onPress={onDismiss} />
    </AppDialog>
  );
};

ScorePadDialog.propTypes = {
  round: roundPropType.isRequired,
  playerId: PropTypes.string.isRequired,
  hole: PropTypes.number.isRequired,
  onChange: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};

export default ScorePadDialog;
