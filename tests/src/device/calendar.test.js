import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from '../../../src/device/calendar.js';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const ENTRY = {
  title: 'Supper',
  startsAt: '2027-07-10T19:00:00+01:00',
  endsAt: '2027-07-10T22:00:00+01:00',
};

function setPlatform(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios', '18.1');
  Calendar.createEventInCalendarAsync.mockResolvedValue({ action: 'saved' });
});

test('19:00 on 10 July in London is passed as 18:00Z', async () => {
  await calendar.addEvent(ENTRY);
  const [{ startDate }] = Calendar.createEventInCalendarAsync.mock.lastCall;
  expect(startDate.toISOString()).toBe('2027-07-10T18:00:00.000Z');
});

test.each([
  ['ios', '17.0'],
  ['android', 35],
])('%s %s asks for no permission', async (name, version) => {
  setPlatform(name, version);
  await calendar.addEvent(ENTRY);
  expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [true, 'saved'],
  [false, 'denied'],
])('on iOS 16, granted=%s resolves to %s', async (granted, expected) => {
  setPlatform('ios', '16.4');
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted });
  expect(await calendar.addEvent(ENTRY)).toBe(expected);
});

test('a cancelled form is reported', async () => {
  Calendar.createEventInCalendarAsync.mockResolvedValue({ action: 'canceled' });
  expect(await calendar.addEvent(ENTRY)).toBe('canceled');
});

test('a phone with no calendar app rejects', async () => {
  Calendar.createEventInCalendarAsync.mockRejectedValue(new Error('No Activity found'));
  await expect(calendar.addEvent(ENTRY)).rejects.toThrow('No Activity found');
});
