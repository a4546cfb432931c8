import { stringify } from 'csv-stringify/sync';
import { listEventBookings } from '../../bookings/staffBookings.queries.js';
import { formatTimeOfDay } from '../../events/eventText.js';

const CSV_HEADINGS = ['Guest', 'Reference', 'Party', 'Note', 'E-mail', 'Phone', 'Checked in'];

const nameCollator = new Intl.Collator('en-GB');

const countPeople = (bookings) => bookings.reduce((total, { partySize }) => total + partySize, 0);

export async function loadDoorList(db, eventId) {
  const bookings = await listEventBookings(db, eventId);
  const listByStatus = (status) => bookings.filter((booking) => booking.status === status);
  const confirmed = listByStatus('confirmed').sort((a, b) =>
    nameCollator.compare(a.guestName, b.guestName),
  );
  const waiting = listByStatus('pending');
  return {
    confirmed,
    waiting,
    inactive: [...listByStatus('cancelled'), ...listByStatus('failed')],
    hasBookings: bookings.length > 0,
    checkedInCount: countPeople(confirmed.filter(({ checkedInAt }) => checkedInAt)),
    notArrivedCount: countPeople(confirmed.filter(({ checkedInAt }) => !checkedInAt)),
    waitingCount: countPeople(waiting),
  };
}

export function formatDoorListCsv(bookings, timeZone) {
  const rows = bookings.map((booking) => [
    booking.guestName,
    booking.reference,
    booking.partySize,
    booking.note,
    booking.email,
    booking.phone,
    booking.checkedInAt && formatTimeOfDay(booking.checkedInAt, timeZone),
  ]);
  return stringify([CSV_HEADINGS, ...rows], {
    // Excel reads a file as UTF-8 only if it starts with a byte order mark.
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
