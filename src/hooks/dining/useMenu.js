import { useDeferredValue, useMemo, useState } from 'react';
import { buildMenuSections, listDiets } from '../../helpers/menu.helper.js';
import useClubContent from '../useClubContent.js';

/** One restaurant's menu, narrowed by the guest's diets and search. */
const useMenu = (restaurantId) => {
  const query = useClubContent('menuItems');
  const [diets, setDiets] = useState([]);
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);

  const items = useMemo(
    () => (query.data ?? []).filter((item) => item.restaurantId === restaurantId),
    [query.data, restaurantId],
  );
  const sections = useMemo(
    () => buildMenuSections(items, { diets, search: deferredSearch }),
    [deferredSearch, diets, items],
  );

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
