import { downloadingShareSheet } from './shareSheet.js';

/** Downloads as an .ics file the entry that a phone would open in its calendar. */
export const browserCalendar = {
  async addEvent({ title, startsAt, endsAt, location, notes }) {
    const { ICalCalendar } = await import('ical-generator');
    const calendar = new ICalCalendar();
    calendar.createEvent({
      summary: title,
      start: new Date(startsAt),
      end: new Date(endsAt),
      location,
      description: notes,
    });
    const uri = `data:text/calendar;charset=utf-8,${encodeURIComponent(calendar.toString())}`;
    await downloadingShareSheet.shareFile({ uri, name: `${title}.ics` });
    return 'done';
  },
};
