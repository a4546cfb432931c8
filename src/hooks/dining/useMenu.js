import { useDeferredValue, useMemo, useState } from 'react';
import { buildMenuSections, listDiets } from '../../helpers/menu.helper.js';
import useClubContent from '../useClubContent.js';

// Enough to fill the screen until the whole menu has rendered.
const FIRST_ITEM_COUNT = 12;

/** One restaurant's menu, narrowed by the guest's diets and search. */
const useMenu = (restaurantId) => {
  const query = useClubContent('menuItems');
  const [diets, setDiets] = useState([]);
  const [search, setSearch] = useState('');

  const items = useMemo(
    () => (query.data ?? []).filter((item) => item.restaurantId === restaurantId),
    [query.data, restaurantId],
  );
  const matchingSections = useMemo(
    () => buildMenuSections(items, { diets, search }),
    [diets, items, search],
  );
  // The rows are not virtualised, because a jump needs each section's height. Deferring them keeps
  // opening, typing and filtering responsive while a long menu renders in the background.
  const deferredSections = useDeferredValue(matchingSections, []);
  const firstSections = buildMenuSections(items.slice(0, FIRST_ITEM_COUNT), { diets, search });
  const sections = deferredSections.length > 0 ? deferredSections : firstSections;

  return {
    query,
    sections,
    hasItems: items.length > 0,
    filters: {
      availableDiets: listDiets(items),
      diets,
      search,
      setSearch,
      toggleDiet: (diet) =>
        setDiets(diets.includes(diet) ? diets.filter((other) => other !== diet) : [...diets, diet]),
      clearDiets: () => setDiets([]),
    },
    clearFilters() {
      setDiets([]);
      setSearch('');
    },
  };
};

export default useMenu;
