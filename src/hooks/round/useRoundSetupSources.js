import { HOLE_COUNT } from '../../../common/limits.js';
import { buildOwner, EMPTY_SETUP_HISTORY } from '../../helpers/roundSetup.helper.js';
import useTeeChoice from '../course/useTeeChoice.js';
import useProfile from '../profile/useProfile.js';
import useClubContent from '../useClubContent.js';
import usePreferences from '../usePreferences.js';
import useStoredValue from '../useStoredValue.js';
import useClubToday from './useClubToday.js';

/**
 * All that New Round starts from. `sources` is null until it has loaded, or if the club has no full
 * card; `query` says why, in useCachedQuery's shape.
 */
const useRoundSetupSources = () => {
  const club = useClubContent('club');
  const holes = useClubContent('holes');
  const guest = useProfile();
  const preferences = usePreferences();
  const history = useStoredValue('roundSetupHistory', EMPTY_SETUP_HISTORY);
  const today = useClubToday();
  const { teeNames, teeName } = useTeeChoice(holes.data);

  const course = club.data && holes.data && { club: club.data, holes: holes.data };
  const query = {
    data: course,
    updatedAt: holes.updatedAt,
    isLoading: [club, holes, guest, preferences, history].some((source) => source.isLoading),
    isRefreshing: club.isRefreshing || holes.isRefreshing,
    failure: holes.failure ?? club.failure,
    refresh: () => Promise.all([club.refresh(), holes.refresh()]),
  };
  const hasFullCard = course?.holes.length === HOLE_COUNT && teeNames.length > 0;
  if (query.isLoading || !hasFullCard) return { query, sources: null };

  const sources = {
    course,
    today,
    teeNames,
    teeName,
    owner: buildOwner(guest.profile, history.value),
    history: history.value,
    updateHistory: history.updateValue,
  };
  return { query, sources };
};

export default useRoundSetupSources;
