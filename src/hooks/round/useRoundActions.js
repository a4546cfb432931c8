import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { roundReducer } from '../../reducers/round.reducer.js';
import useCapabilities from '../useCapabilities.js';
import useDeleteRound from './useDeleteRound.js';
import useRoundsStore from './useRoundsStore.js';

/** Changes to round `roundId` other than its scores. The functions keep their identity. */
const useRoundActions = (roundId) => {
  const store = useRoundsStore();
  const navigation = useNavigation();
  const { haptics } = useCapabilities();
  const deleteStoredRound = useDeleteRound();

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
      deleteRound() {
        // Leave first, so the screen never reports its own round as missing.
        navigation.goBack();
        deleteStoredRound(roundId);
      },
    };
  }, [deleteStoredRound, haptics, navigation, roundId, store]);
};

export default useRoundActions;
