import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import useCapabilities from './useCapabilities.js';
import useIsOnline from './useIsOnline.js';

/** The URI of `url` rendered `width` points wide, or undefined when it is missing or has failed. */
const useClubImage = (url, width) => {
  const { clubService } = useCapabilities();
  const { width: screenWidth, scale } = useWindowDimensions();
  const isOnline = useIsOnline();
  const [failures, setFailures] = useState([]);

  // Offline, only the screen-wide rendering is sure to be cached; see useContentPrefetch.
  const widths = url ? [width ?? screenWidth, screenWidth] : [];
  // A failure counts only under the connectivity in which it happened.
  const hasFailed = (uri) =>
    failures.some((failure) => failure.uri === uri && failure.isOnline === isOnline);
  const uri = widths
    .map((points) => clubService.resolveMediaUrl(url, points * scale))
    .find((candidate) => !hasFailed(candidate));
  return { uri, markFailed: () => setFailures([...failures, { uri, isOnline }]) };
};

export default useClubImage;
