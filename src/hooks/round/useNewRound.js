import { useNavigation } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';
import { ROUTES } from '../../constants/routes.constants.js';
import { createRound } from '../../golf/index.js';
import { addToSetupHistory, buildInitialSetup } from '../../helpers/roundSetup.helper.js';
import { newRoundReducer } from '../../reducers/newRound.reducer.js';
import useCapabilities from '../useCapabilities.js';
import usePreferences from '../usePreferences.js';
import useRoundsStore from './useRoundsStore.js';

/** The setup being edited and the `round` that it would start. `sources` is useRoundSetupSources'. */
const useNewRound = (sources) => {
  const navigation = useNavigation();
  const store = useRoundsStore();
  const { clock, ids } = useCapabilities();
  const { savePreferences } = usePreferences();
  const [setup, dispatch] = useReducer(newRoundReducer, sources, buildInitialSetup);
  // One id for the screen's life, so a double tap on Start saves one round.
  const [roundId] = useState(ids.createId);
  const [hasStarted, setHasStarted] = useState(false);

  // Navigating in an effect lets the discard guard stand down first.
  useEffect(() => {
    if (hasStarted) navigation.replace(ROUTES.SCORECARD, { roundId });
  }, [hasStarted, navigation, roundId]);

  function startRound() {
    const createdAt = new Date(clock.now()).toISOString();
    store.saveRound(createRound({ ...setup, id: roundId, createdAt }, sources.course));
    savePreferences({ teeName: setup.tee });
    sources.updateHistory((history) => addToSetupHistory(history, setup));
    setHasStarted(true);
  }

  return {
    setup,
    dispatch,
    round: createRound(setup, sources.course),
    previewRound: (action) => createRound(newRoundReducer(setup, action), sources.course),
    hasStarted,
    startRound,
  };
};

export default useNewRound;
