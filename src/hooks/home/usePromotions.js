import { listCurrentPromotions } from '../../helpers/promotion.helper.js';
import useClub from '../useClub.js';
import useClubContent from '../useClubContent.js';

/** Current promotions. Refreshing them also refreshes the club's name and course status. */
const usePromotions = () => {
  const { query: clubQuery, now, wallClock } = useClub();
  const query = useClubContent('promotions');
  return {
    query: { ...query, refresh: () => Promise.all([query.refresh(), clubQuery.refresh()]) },
    promotions: listCurrentPromotions(query.data ?? [], now),
    today: wallClock,
  };
};

export default usePromotions;
