import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { roundReducer } from '../../reducers/round.reducer.js';
import useCapabilities from '../useCapabilities.js';
import useToast from '../useToast.js';
import useRoundsStore from './useRoundsStore.js';

/** Changes to round `roundId` other than its scores. The functions keep their identity. */
const useRoundActions = (roundId) => {
  const store = useRoundsStore();
  const navigation = useNavigation();
  const { haptics } = useCapabilities();
  const { showError, showSuccess } = useToast();

  return useMemo(() => {
    const dispatch = (action) => store.updateRound(roundId, (round) => roundReducer(round, action));
    return {
      goToHole: (hole) => dispatch({ type: 'goToHole', hole }),
      editPlayer: (playerId, changes) => dispatch({ type: 'editPlayer', playerId, ...changes }),
      reopenRound: () => dispatch({ type: 'reopenRound' }),
      finishRound(concededHoles = {}) {
        haptics.playSuccess();
        dispatch({ type: 'finishRound', concededHoles });
      },
      async deleteRound() {
        // Leave first, so the screen never reports its own round as missing.
        navigation.goBack();
        try {
          await store.deleteRound(roundId);
          showSuccess('Round deleted');
        } catch {
          showError("Couldn't delete the round. Please try again.");
        }
      },
    };
  }, [haptics, navigation, roundId, showError, showSuccess, store]);
};

export default useRoundActions;
