import { useCallback, useState } from 'react';
import { reviewRound } from '../../golf/index.js';
import useKeepAwake from './useKeepAwake.js';
import useRoundActions from './useRoundActions.js';
import useRoundsStore from './useRoundsStore.js';
import useScoreEntry from './useScoreEntry.js';

/** The Scorecard's view, open dialog (`{ name, … }` or null) and actions, which keep their identity. */
const useScorecard = (roundId, initialView) => {
  const store = useRoundsStore();
  const { goToHole, finishRound, editPlayer, deleteRound } = useRoundActions(roundId);
  const scoreEntry = useScoreEntry(roundId);
  const [view, setView] = useState(initialView);
  const [dialog, setDialog] = useState(null);
  useKeepAwake();

  const closeDialog = useCallback(() => setDialog(null), []);

  const openHole = useCallback(
    (hole) => {
      goToHole(hole);
      setView('hole');
      setDialog(null);
    },
    [goToHole],
  );

  const requestFinish = useCallback(() => {
    const { gaps } = reviewRound(store.index.getEntry(roundId).round);
    if (gaps.length > 0) setDialog({ name: 'review' });
    else finishRound();
  }, [finishRound, roundId, store]);

  return {
    ...scoreEntry,
    view,
    setView,
    dialog,
    openDialog: setDialog,
    closeDialog,
    openHole,
    requestFinish,
    finishRound,
    editPlayer,
    deleteRound,
  };
};

export default useScorecard;
