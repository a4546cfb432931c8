import { listCurrentPromotions } from '../../helpers/promotion.helper.js';
import useClub from '../useClub.js';
import useClubContent from '../useClubContent.js';

const FALLBACK_PICTURES = ['dusk', 'bag', 'club', 'hut'];

/** Current promotions. Refreshing them also refreshes the club's name and course status. */
const usePromotions = () => {
  const { query: clubQuery, now, wallClock } = useClub();
  const query = useClubContent('promotions');
  return {
    query: { ...query, refresh: () => Promise.all([query.refresh(), clubQuery.refresh()]) },
    promotions: listCurrentPromotions(query.data ?? [], now).map((promotion, index) => ({
      ...promotion,
      fallbackPicture: FALLBACK_PICTURES[index % FALLBACK_PICTURES.length],
    })),
    today: wallClock,
  };
};

export default usePromotions;
