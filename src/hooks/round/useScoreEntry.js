import { useCallback, useRef, useState } from 'react';
import { roundReducer } from '../../reducers/round.reducer.js';
import useCapabilities from '../useCapabilities.js';
import useRoundsStore from './useRoundsStore.js';

/**
 * `changeScore(action)` applies a score or concession action of roundReducer; `undoChange` reverts
 * the latest one and returns to its hole. Both keep their identity.
 */
const useScoreEntry = (roundId) => {
  const store = useRoundsStore();
  const { haptics } = useCapabilities();
  const undoStack = useRef([]);
  const [canUndo, setCanUndo] = useState(false);

  const changeScore = useCallback(
    (action) => {
      const { round } = store.index.getEntry(roundId);
      const nextRound = roundReducer(round, action);
      if (nextRound === round) return;
      store.saveRound(nextRound);
      haptics.playSelection();
      undoStack.current.push({ snapshot: round, hole: action.hole ?? round.currentHole });
      setCanUndo(true);
    },
    [haptics, roundId, store],
  );

  const undoChange = useCallback(() => {
    const change = undoStack.current.pop();
    if (!change) return;
    store.updateRound(roundId, (round) =>
      roundReducer(round, { type: 'restoreScores', ...change }),
    );
    haptics.playSelection();
    setCanUndo(undoStack.current.length > 0);
  }, [haptics, roundId, store]);

  return { changeScore, undoChange, canUndo };
};

export default useScoreEntry;
