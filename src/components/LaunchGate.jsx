import * as SplashScreen from 'expo-splash-screen';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import useIsLaunchReady from '../hooks/useIsLaunchReady.js';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until `children` can be drawn complete. */
const LaunchGate = ({ children }) => {
  const isReady = useIsLaunchReady();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady ? children : null;
};

LaunchGate.propTypes = { children: PropTypes.node.isRequired };

export default LaunchGate;
