import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import useCapabilities from './useCapabilities.js';
import useIsAppActive from './useIsAppActive.js';
import useIsOnline from './useIsOnline.js';

/** The URIs that failed to load. They are retried after a reconnection or a return to the app. */
function useFailedUris() {
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const canDownload = isOnline && isAppActive;
  const [couldDownload, setCouldDownload] = useState(canDownload);
  const [failedUris, setFailedUris] = useState([]);
  if (canDownload !== couldDownload) {
    setCouldDownload(canDownload);
    if (canDownload) setFailedUris([]);
  }
  return { failedUris, addFailedUri: (uri) => setFailedUris([...failedUris, uri]) };
}

/** The URI of `url` rendered `width` points wide, or undefined when it is missing or has failed. */
const useClubImage = (url, width) => {
  const { clubService } = useCapabilities();
  const { width: screenWidth, scale } = useWindowDimensions();
  const { failedUris, addFailedUri } = useFailedUris();

  // Offline, only the screen-wide rendering is sure to be cached; see useContentPrefetch.
  const widths = url ? [width ?? screenWidth, screenWidth] : [];
  const uri = widths
    .map((points) => clubService.resolveMediaUrl(url, points * scale))
    .find((candidate) => !failedUris.includes(candidate));
  return { uri, markFailed: () => addFailedUri(uri) };
};

export default useClubImage;
