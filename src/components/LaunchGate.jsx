import * as SplashScreen from 'expo-splash-screen';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import useIsLaunchReady from '../hooks/useIsLaunchReady.js';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until `children` can be drawn complete. */
const LaunchGate = ({ children }) => {
  const isReady = useIsLaunchReady();
  // Signing in reads storage again, which must not unmount the app.
  const [hasLaunched, setHasLaunched] = useState(false);
  if (isReady && !hasLaunched) setHasLaunched(true);
  useEffect(() => {
    if (hasLaunched) SplashScreen.hide();
  }, [hasLaunched]);
  return hasLaunched ? children : null;
};

LaunchGate.propTypes = { children: PropTypes.node.isRequired };

export default LaunchGate;
