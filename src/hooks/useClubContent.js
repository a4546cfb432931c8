import useCachedQuery from './useCachedQuery.js';
import useCapabilities from './useCapabilities.js';

/** `name` is a key of CONTENT: 'club', 'promotions', 'events' and so on. */
const useClubContent = (name) => {
  const { clubService } = useCapabilities();
  return useCachedQuery(name, () => clubService.getContent(name));
};

export default useClubContent;
