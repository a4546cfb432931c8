import { getSeasonYear } from '../../golf/index.js';
import useClubToday from '../round/useClubToday.js';

/** The season of a round started now. */
const useCurrentYear = () => getSeasonYear({ date: useClubToday() });

export default useCurrentYear;
