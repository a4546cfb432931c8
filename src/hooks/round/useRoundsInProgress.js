import { useIsFocused } from '@react-navigation/native';
import { IN_PROGRESS } from '../../services/roundRecords.store.js';
import useRounds from './useRounds.js';

/** A screen under the Scorecard stops listening, so it does not re-render on each score. */
const useRoundsInProgress = () => useRounds(IN_PROGRESS, { isSubscribed: useIsFocused() });

export default useRoundsInProgress;
