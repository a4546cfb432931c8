import { getClubWallClock } from '../helpers/clubTime.helper.js';
import useClubContent from './useClubContent.js';
import useNow from './useNow.js';

/** The club record, its wall clock, and its course status while that is still today's. */
const useClub = () => {
  const query = useClubContent('club');
  const now = useNow();
  const club = query.data;
  const isStatusCurrent = club?.courseStatus && now < Date.parse(club.courseStatus.expiresAt);
  return {
    query,
    club,
    now,
    wallClock: getClubWallClock(club, now),
    courseStatus: isStatusCurrent ? club.courseStatus : null,
  };
};

export default useClub;
