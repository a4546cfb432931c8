const BOOKING = { fields: ['id', 'eventId', 'reference', 'status', 'partySize', 'event'] };

const getBookingPath = (bookingId) => `/bookings/${encodeURIComponent(bookingId)}`;

export function createBookingsApi(sendRequest) {
  const postToEvent = (collection, token, { eventId, partySize, note, idempotencyKey }) =>
    sendRequest({
      method: 'POST',
      path: `/events/${encodeURIComponent(eventId)}/${collection}`,
      token,
      headers: { 'Idempotency-Key': idempotencyKey },
      body: { partySize, note },
      expected: BOOKING,
    });

  return {
    getBookings: (token) =>
      sendRequest({ path: '/bookings', token, expected: { ...BOOKING, isList: true } }),

    createBooking: (token, request) => postToEvent('bookings', token, request),

    joinWaitingList: (token, request) => postToEvent('waiting-list', token, request),

    changeBooking: (token, bookingId, changes) =>
      sendRequest({
        method: 'PATCH',
        path: getBookingPath(bookingId),
        token,
        body: changes,
        expected: BOOKING,
      }),

    cancelBooking: (token, bookingId) =>
      sendRequest({ method: 'DELETE', path: getBookingPath(bookingId), token, expected: BOOKING }),
  };
}
