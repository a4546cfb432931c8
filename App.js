import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './src/components/CrashBoundary.jsx';
import { CapabilitiesContext } from './src/context/Capabilities.context.js';
import AppNavigator from './src/navigation/AppNavigator.jsx';
import DialogProvider from './src/providers/DialogProvider.jsx';
import GuestProvider from './src/providers/GuestProvider.jsx';
import QueryProvider from './src/providers/QueryProvider.jsx';
import RoundsProvider from './src/providers/RoundsProvider.jsx';
import ToastProvider from './src/providers/ToastProvider.jsx';
import { fontAssets } from './src/theme/fontAssets.js';

SplashScreen.preventAutoHideAsync();

const App = ({ capabilities }) => {
  // If a font fails to load, the app opens in the system font.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || Boolean(fontError);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  // DialogProvider sits inside every provider that a dialog uses.
  return (
    <CapabilitiesContext value={capabilities}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <CrashBoundary>
          <QueryProvider>
            <ToastProvider>
              <GuestProvider>
                <RoundsProvider>
                  <DialogProvider>
                    <AppNavigator />
                  </DialogProvider>
                </RoundsProvider>
              </GuestProvider>
            </ToastProvider>
          </QueryProvider>
        </CrashBoundary>
      </SafeAreaProvider>
    </CapabilitiesContext>
  );
};

App.propTypes = { capabilities: PropTypes.object.isRequired };

export default App;
