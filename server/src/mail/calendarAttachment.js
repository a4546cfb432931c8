import ical from 'ical-generator';
import { formatCount } from '../formatCount.js';

const REMINDER_SECONDS = 2 * 3600;

const ACTIONS = {
  // STATUS is optional, and ical-generator would write it after the alarm, which RFC 5545 forbids.
  save: { method: 'REQUEST', status: null },
  remove: { method: 'CANCEL', status: 'CANCELLED' },
};

/**
 * Nodemailer's `icalEvent` for a booking mail. Every mail about a booking has the same UID and a
 * higher SEQUENCE, so a calendar updates one entry (RFC 5546). Times are written in UTC.
 */
export function buildCalendarAttachment(action, { mail, event, club, sender }) {
  const { bookingId, revision, reference, partySize } = mail.payload;
  const { method, status } = ACTIONS[action];
  const calendar = ical({ prodId: { company: 'Marram', product: 'Bookings' }, method });
  const entry = calendar.createEvent({
    id: bookingId,
    sequence: revision,
    stamp: mail.createdAt,
    status,
    start: event.startsAt,
    end: event.endsAt,
    summary: event.title,
    description: `Booking ${reference}, for ${formatCount(partySize, 'person', 'people')}`,
    location: [event.venue, club.name, club.address].filter(Boolean).join(', ') || null,
    organizer: { name: sender.name, email: sender.address },
    attendees: [{ email: mail.recipient, status: 'ACCEPTED', rsvp: false }],
  });
  if (action === 'save') entry.createAlarm({ type: 'display', triggerBefore: REMINDER_SECONDS });
  // RFC 5545 ends every line with CRLF, including the last.
  return { filename: 'booking.ics', method, content: `${calendar}\r\n` };
}
