import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { trackAccess, trackPosition } from '../../services/locationTracker.js';
import useCapabilities from '../useCapabilities.js';
import useIsAppActive from '../useIsAppActive.js';

const NO_POSITION = { fix: null, isSignalLost: false };

/** `{ access, fix, isSignalLost }`. The GPS runs only while the calling screen is in view. */
const useLocationReading = (isEnabled) => {
  const { location } = useCapabilities();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [access, setAccess] = useState(null);
  const [position, setPosition] = useState(NO_POSITION);
  const isTracking = isEnabled && isFocused && isAppActive;

  useEffect(() => {
    if (!isTracking) return undefined;
    return trackAccess(location, setAccess);
  }, [isTracking, location]);

  useEffect(() => {
    if (!isTracking || access !== 'precise') return undefined;
    const stopTracking = trackPosition(location, setPosition);
    return () => {
      stopTracking();
      setPosition(NO_POSITION);
    };
  }, [access, isTracking, location]);

  return { access, ...position };
};

export default useLocationReading;
