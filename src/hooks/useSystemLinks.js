import useCapabilities from './useCapabilities.js';
import useToast from './useToast.js';

const useSystemLinks = () => {
  const { links } = useCapabilities();
  const { showError } = useToast();
  return {
    openSettings: () => links.openSettings().catch(() => showError("Couldn't open Settings")),
    openUrl: (url) => links.openUrl(url).catch(() => showError('No app on this phone opens that')),
  };
};

export default useSystemLinks;
