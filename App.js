import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './src/components/CrashBoundary.jsx';
import LaunchGate from './src/components/LaunchGate.jsx';
import { CapabilitiesContext } from './src/context/Capabilities.context.js';
import AppNavigator from './src/navigation/AppNavigator.jsx';
import DialogProvider from './src/providers/DialogProvider.jsx';
import GuestProvider from './src/providers/GuestProvider.jsx';
import QueryProvider from './src/providers/QueryProvider.jsx';
import RoundsProvider from './src/providers/RoundsProvider.jsx';
import ToastProvider from './src/providers/ToastProvider.jsx';

// DialogProvider sits inside every provider that a dialog uses. The inner CrashBoundary lets
// LaunchGate hide the splash screen even when the first render fails.
const App = ({ capabilities }) => (
  <CapabilitiesContext value={capabilities}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <CrashBoundary>
        <QueryProvider>
          <ToastProvider>
            <GuestProvider>
              <RoundsProvider>
                <DialogProvider>
                  <LaunchGate>
                    <CrashBoundary>
                      <AppNavigator />
                    </CrashBoundary>
                  </LaunchGate>
                </DialogProvider>
              </RoundsProvider>
            </GuestProvider>
          </ToastProvider>
        </QueryProvider>
      </CrashBoundary>
    </SafeAreaProvider>
  </CapabilitiesContext>
);

App.propTypes = { capabilities: PropTypes.object.isRequired };

export default App;
