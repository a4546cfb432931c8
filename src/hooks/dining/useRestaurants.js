import { getOpeningStatus } from '../../helpers/openingHours.helper.js';
import useClub from '../useClub.js';
import useClubContent from '../useClubContent.js';

const FALLBACK_PICTURES = ['table', 'hut', 'club'];

const useRestaurants = () => {
  const query = useClubContent('restaurants');
  const { club, wallClock } = useClub();
  const restaurants = (query.data ?? []).map((restaurant, index) => ({
    ...restaurant,
    fallbackPicture: FALLBACK_PICTURES[index % FALLBACK_PICTURES.length],
    // Without the club record its time zone is unknown, and "Open now" would be a guess.
    openingStatus: club ? getOpeningStatus(restaurant.weeklyHours, wallClock) : null,
  }));
  return { query, restaurants };
};

export default useRestaurants;
