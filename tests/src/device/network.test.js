import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetwork } from '../../../src/device/network.js';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test("reachability points at the club's service before the first subscription", () => {
  createNetwork('https://club.example');
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://club.example/health');
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test.each([
  [null, null, true],
  [true, null, true],
  [true, true, true],
  [true, false, false],
  [false, false, false],
])(
  'isConnected=%s and isInternetReachable=%s gives isOnline=%s',
  (isConnected, isInternetReachable, expected) => {
    const network = createNetwork('https://club.example');
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    listener({ isConnected, isInternetReachable });
    expect(network.isOnline()).toBe(expected);
  },
);

test('connectivity is checked again on return from the background', () => {
  createNetwork('https://club.example');
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('background');
  listener('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
