// Mail about one booking. `payload` is the booking as it was when the mail was queued.
import { formatDateTime, formatTimeRange } from '../../events/eventText.js';
import {
  describeCancellationTerms,
  listBookingDetails,
  listTimeDetails,
  splitParagraphs,
} from './messageParts.js';

/** Only a confirmed booking has a reference to show at the door and a calendar entry. */
function describeLiveBooking({ event, payload, now }) {
  const details = listBookingDetails(event, payload);
  if (payload.status !== 'confirmed') return { details };
  return {
    details,
    highlight: { label: 'Booking reference', value: payload.reference },
    closing: describeCancellationTerms(event, now),
    calendarAction: 'save',
  };
}

function describeEndedBooking({ event, payload }) {
  return {
    isCancellation: true,
    details: [...listTimeDetails(event), ['Reference', payload.reference]],
  };
}

function describeWaitingDeadline({ bookingCutoff, cancelCutoff, timeZone }) {
  const closesAt = Math.min(bookingCutoff, cancelCutoff);
  return `The list closes on ${formatDateTime(closesAt, timeZone)}. You can leave it in the app.`;
}

function describeMove({ event, payload }) {
  function describeSchedule(schedule) {
    const venueText = schedule.venue ? ` (${schedule.venue})` : '';
    return `${formatTimeRange(schedule, event.timeZone)}${venueText}`;
  }
  return [
    `It is now on ${describeSchedule(event)}.`,
    `It was planned for ${describeSchedule(payload.previous)}.`,
    payload.status === 'confirmed' ? 'Your booking still stands.' : 'You are on the waiting list.',
  ];
}

export const BOOKING_MESSAGE_BUILDERS = {
  booking_confirmed: (context) => ({
    ...describeLiveBooking(context),
    subject: `Booking confirmed: ${context.event.title}`,
    heading: "You're booked",
    paragraphs: [
      'We look forward to seeing you. Give your name or this reference when you arrive.',
    ],
  }),

  booking_changed: (context) => ({
    ...describeLiveBooking(context),
    subject: `Booking changed: ${context.event.title}`,
    heading: 'Your booking has changed',
    paragraphs: ['Here is your booking as it now stands. Your reference is the same.'],
  }),

  booking_cancelled: (context) => ({
    ...describeEndedBooking(context),
    subject: `Booking cancelled: ${context.event.title}`,
    heading: 'Your booking is cancelled',
    paragraphs: ['We have cancelled this booking, and hope to see you another time.'],
    calendarAction: 'remove',
  }),

  waiting_list_joined: (context) => ({
    ...describeLiveBooking(context),
    subject: `On the waiting list: ${context.event.title}`,
    heading: "You're on the waiting list",
    paragraphs: ['If there is room for your whole party, we will book you in and e-mail you.'],
    closing: describeWaitingDeadline(context.event),
  }),

  waiting_list_promoted: (context) => ({
    ...describeLiveBooking(context),
    subject: `Off the waiting list and confirmed: ${context.event.title}`,
    heading: "Good news: you're booked",
    paragraphs: [
      'There is now room for your party, so we have booked you in from the waiting list.',
    ],
  }),

  waiting_list_lapsed: (context) => ({
    ...describeEndedBooking(context),
    subject: `Waiting list closed: ${context.event.title}`,
    heading: "We couldn't fit you in",
    paragraphs: ['We are sorry: the waiting list closed before there was room for your party.'],
  }),

  waiting_list_removed: (context) => ({
    ...describeEndedBooking(context),
    subject: `No longer on the waiting list: ${context.event.title}`,
    heading: "You're no longer waiting",
    paragraphs: ['The club has taken your party off the waiting list for this event.'],
  }),

  event_moved: (context) => ({
    ...describeLiveBooking(context),
    subject: `Event moved: ${context.event.title}`,
    heading: 'This event has moved',
    paragraphs: describeMove(context),
  }),

  event_cancelled: (context) => ({
    ...describeEndedBooking(context),
    subject: `Event cancelled: ${context.event.title}`,
    heading: 'This event is cancelled',
    paragraphs: [
      'We are sorry: this event will not go ahead, so we have cancelled your booking.',
      ...splitParagraphs(context.payload.reason),
    ],
    calendarAction: context.payload.status === 'confirmed' ? 'remove' : undefined,
  }),

  staff_message: ({ event, payload }) => ({
    subject: `${event.title}: ${payload.subject}`,
    heading: payload.subject,
    paragraphs: splitParagraphs(payload.body),
    details: [...listBookingDetails(event, payload), ['Reference', payload.reference]],
  }),
};
