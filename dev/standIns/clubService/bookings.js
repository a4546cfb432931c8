import {
  findBookingRefusal,
  findCancellationRefusal,
  findChangeRefusal,
  findWaitingListRefusal,
  getEventStatus,
  isLiveBooking,
  isWaitingListOpen,
} from '../../../common/booking.js';
import { createProblem } from './problem.js';
import { createRandomId, createRandomText } from './randomText.js';

const REFERENCE_ALPHABET = 'ACDEFHJKMNPRTVWXY3479';

const createReference = () =>
  `${createRandomText(REFERENCE_ALPHABET, 4)}-${createRandomText(REFERENCE_ALPHABET, 4)}`;

const countPlacesHeld = (booking) => (booking.status === 'confirmed' ? booking.partySize : 0);

function assertAllowed(refusal, { placesLeft }) {
  if (refusal) throw createProblem(refusal, refusal === 'event_full' ? { placesLeft } : {});
}

/** Bookings and waiting lists. They update `placesLeft` in `content.events`. */
export function createBookings({ content, clock }) {
  const bookings = [];

  function getEvent(eventId) {
    const event = content.events.find(({ id }) => id === eventId);
    if (!event) throw createProblem('not_found');
    return event;
  }

  const getGuestBookings = (userId) => bookings.filter((booking) => booking.userId === userId);

  function getBooking(userId, bookingId) {
    const booking = getGuestBookings(userId).find(({ id }) => id === bookingId);
    if (!booking) throw createProblem('not_found');
    return booking;
  }

  const getWaitingList = (event) =>
    bookings.filter(({ eventId, status }) => eventId === event.id && status === 'pending');

  const toEventRecord = (event) => ({ ...event, status: getEventStatus(event, clock.now()) });

  function toBookingRecord(booking) {
    const { requestFingerprint, ...fields } = booking;
    const event = getEvent(booking.eventId);
    const hasLapsed = booking.status === 'pending' && !isWaitingListOpen(event, clock.now());
    const status = hasLapsed ? 'failed' : booking.status;
    const waitingPosition =
      status === 'pending' ? getWaitingList(event).indexOf(booking) + 1 : null;
    return { ...fields, status, waitingPosition, event: toEventRecord(event) };
  }

  function promoteWaitingParties(event) {
    if (!isWaitingListOpen(event, clock.now())) return;
    for (const booking of getWaitingList(event)) {
      if (booking.partySize > event.placesLeft) continue;
      booking.status = 'confirmed';
      event.placesLeft -= booking.partySize;
    }
  }

  function updateBooking(booking, changes) {
    const event = getEvent(booking.eventId);
    event.placesLeft += countPlacesHeld(booking);
    Object.assign(booking, changes);
    event.placesLeft -= countPlacesHeld(booking);
    promoteWaitingParties(event);
    return toBookingRecord(booking);
  }

  /** With `request.acceptsWaiting`, a party that does not fit joins the waiting list. */
  function addBooking(userId, request) {
    const {
      eventId,
      partySize,
      note = '',
      idempotencyKey = null,
      acceptsWaiting = false,
    } = request;
    const guestBookings = getGuestBookings(userId);
    const requestFingerprint = JSON.stringify([eventId, partySize, note, acceptsWaiting]);
    const original =
      idempotencyKey && guestBookings.find((booking) => booking.idempotencyKey === idempotencyKey);
    if (original?.requestFingerprint === requestFingerprint) return toBookingRecord(original);
    if (original) throw createProblem('idempotency_key_reused');

    const event = getEvent(eventId);
    const live = guestBookings.filter(isLiveBooking).find((booking) => booking.eventId === eventId);
    if (live) throw createProblem('already_booked', { bookingId: live.id });
    const refusal = findBookingRefusal(event, partySize, clock.now());
    const isWaiting = acceptsWaiting && refusal !== null;
    assertAllowed(
      isWaiting ? findWaitingListRefusal(event, partySize, clock.now()) : refusal,
      event,
    );

    const booking = {
      id: createRandomId(),
      eventId,
      userId,
      partySize,
      note,
      reference: createReference(),
      createdAt: new Date(clock.now()).toISOString(),
      idempotencyKey,
      requestFingerprint,
    };
    bookings.push(booking);
    return updateBooking(booking, { status: isWaiting ? 'pending' : 'confirmed' });
  }

  function changeBooking(userId, bookingId, changes) {
    const booking = getBooking(userId, bookingId);
    const { partySize = booking.partySize, note = booking.note } = changes;
    const record = toBookingRecord(booking);
    assertAllowed(findChangeRefusal(record.event, record, partySize, clock.now()), record.event);
    return updateBooking(booking, { partySize, note });
  }

  function cancelBooking(userId, bookingId) {
    const booking = getBooking(userId, bookingId);
    const record = toBookingRecord(booking);
    if (record.status === 'cancelled') return record;
    assertAllowed(findCancellationRefusal(record.event, record, clock.now()), record.event);
    return updateBooking(booking, { status: 'cancelled' });
  }

  return {
    addBooking,
    changeBooking,
    cancelBooking,
    listEvents: () =>
      content.events.filter(({ endsAt }) => Date.parse(endsAt) > clock.now()).map(toEventRecord),
    listBookings: (userId) => getGuestBookings(userId).map(toBookingRecord).reverse(),
    cancelGuestBookings: (userId) =>
      getGuestBookings(userId).forEach((booking) =>
        updateBooking(booking, { status: 'cancelled' }),
      ),
  };
}
