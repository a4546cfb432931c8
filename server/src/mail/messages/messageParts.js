import { formatDate, formatDateTime, formatHours, isOneDay } from '../../events/eventText.js';
import { formatCount } from '../../formatCount.js';

// A detail is [label, value]. Those with an empty value are not shown.

export function listTimeDetails(event) {
  const { startsAt, endsAt, timeZone } = event;
  if (isOneDay(event, timeZone)) {
    return [
      ['Date', formatDate(startsAt, timeZone)],
      ['Time', formatHours(event, timeZone)],
    ];
  }
  return [
    ['Starts', formatDateTime(startsAt, timeZone)],
    ['Ends', formatDateTime(endsAt, timeZone)],
  ];
}

export const listEventDetails = (event) => [
  ...listTimeDetails(event),
  ['Where', event.venue],
  ['Price', event.priceText],
];

export const listBookingDetails = (event, booking) => [
  ...listEventDetails(event),
  ['Party', formatCount(booking.partySize, 'person', 'people')],
  ['Your note', booking.note],
];

export function describeCancellationTerms(event, now) {
  if (event.cancelCutoff <= now) return 'If your plans change, please contact the club.';
  const deadline = formatDateTime(event.cancelCutoff, event.timeZone);
  return `If your plans change, you can cancel in the app until ${deadline}.`;
}

export const splitParagraphs = (text) => text.split(/(?:\r?\n){2,}/).filter(Boolean);
