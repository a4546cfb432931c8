import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notificationPermission } from '../../../src/device/notificationPermission.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const getCallOrder = ({ mock }) => mock.invocationCallOrder[0];

beforeEach(() => jest.clearAllMocks());

test('reading the status shows no prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect(await notificationPermission.getStatus()).toBe('undetermined');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each(['granted', 'denied', 'undetermined'])(
  'a prompt that ends as %s reports it',
  async (status) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status });
    expect(await notificationPermission.requestPermission()).toBe(status);
  },
);

test('a failing prompt rejects', async () => {
  Notifications.requestPermissionsAsync.mockRejectedValue(new Error('Unavailable'));
  await expect(notificationPermission.requestPermission()).rejects.toThrow('Unavailable');
});

test('Android gets its channel before the prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  await notificationPermission.requestPermission();
  expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getCallOrder(Notifications.requestPermissionsAsync),
  );
});
