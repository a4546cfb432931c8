import { format } from 'node:util';
import { configure } from '@testing-library/react-native';

// The library's own mock: without native layout events its provider renders nothing.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A build embeds the app config; Jest has none.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: {
      ...require('../../../app.json').expo,
      extra: { serviceUrl: 'https://club.example' },
    },
  },
}));

// Fake timers advance only inside Testing Library's waits, so every update happens within act().
jest.useFakeTimers();
configure({ asyncUtilTimeout: 3000 });

const consoleOutput = [];
for (const level of ['warn', 'error']) {
  console[level] = (...args) => consoleOutput.push(format(...args));
}

afterEach(() => {
  const messages = consoleOutput.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
