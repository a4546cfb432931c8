import { formatCount, formatDateTime, formatTimeRange } from '../../events/eventText.js';

// A detail is [label, value]. Those with an empty value are not shown.

export const listEventDetails = (event) => [
  ['When', formatTimeRange(event, event.timeZone)],
  ['Where', event.venue],
  ['Price', event.priceText],
];

export const listBookingDetails = (event, booking) => [
  ...listEventDetails(event),
  ['Party', formatCount(booking.partySize, 'person', 'people')],
  ['Your note', booking.note],
];

export function describeCancellationTerms(event, queuedAt) {
  if (event.cancelCutoff <= queuedAt) return 'If your plans change, please contact the club.';
  const deadline = formatDateTime(event.cancelCutoff, event.timeZone);
  return `If your plans change, you can cancel in the app until ${deadline}.`;
}

export const splitParagraphs = (text) => text.split(/(?:\r?\n){2,}/).filter(Boolean);
