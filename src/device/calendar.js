import { Platform } from 'react-native';

const REMINDER_OFFSET_MINUTES = -120;

const needsPermission = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

export const calendar = {
  /**
   * Opens the system's new-event form, which needs no permission on Android or from iOS 17.
   * Resolves to `saved`, `canceled`, `denied`, or `done` on Android, which reports no outcome.
   */
  async addEvent({ title, startsAt, endsAt, timeZone, location, notes }) {
    // The main entry's form is a method of a calendar, and getting one needs a permission.
    const Calendar = await import('expo-calendar/legacy');
    if (needsPermission()) {
      const { granted } = await Calendar.requestCalendarPermissionsAsync();
      if (!granted) return 'denied';
    }
    const { action } = await Calendar.createEventInCalendarAsync({
      title,
      // Both platforms parse only the UTC format to which a Date is serialised.
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone,
      location,
      notes,
      alarms: [{ relativeOffset: REMINDER_OFFSET_MINUTES }],
    });
    return action;
  },
};
