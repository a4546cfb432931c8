import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import useCapabilities from './useCapabilities.js';
import useIsOnline from './useIsOnline.js';

/** The URI of `url` rendered `width` points wide, or null while it is missing or has failed. */
const useClubImage = (url, width) => {
  const { clubService } = useCapabilities();
  const window = useWindowDimensions();
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState(null);

  const uri = url ? clubService.resolveMediaUrl(url, (width ?? window.width) * window.scale) : null;
  // A change of connectivity earns another attempt.
  const hasFailed = failure?.uri === uri && failure.isOnline === isOnline;
  return { uri: hasFailed ? null : uri, markFailed: () => setFailure({ uri, isOnline }) };
};

export default useClubImage;
