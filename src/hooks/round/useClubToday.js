import { getClubWallClock } from '../../helpers/clubTime.helper.js';
import useClubContent from '../useClubContent.js';
import useNow from '../useNow.js';

const REFRESH_INTERVAL_MS = 60_000;

/** Today's date at the club, as `YYYY-MM-DD`. */
const useClubToday = () => {
  const { data: club } = useClubContent('club');
  return getClubWallClock(club, useNow(REFRESH_INTERVAL_MS)).format('YYYY-MM-DD');
};

export default useClubToday;
