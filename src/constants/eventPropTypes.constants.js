import PropTypes from 'prop-types';

export const eventPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  startsAt: PropTypes.string.isRequired,
  endsAt: PropTypes.string.isRequired,
  placesLeft: PropTypes.number.isRequired,
  status: PropTypes.oneOf(['open', 'full', 'closed', 'cancelled']).isRequired,
});

export const bookingPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  reference: PropTypes.string.isRequired,
  partySize: PropTypes.number.isRequired,
  status: PropTypes.oneOf(['confirmed', 'pending', 'cancelled', 'failed']).isRequired,
  event: eventPropType.isRequired,
});

/** A booking request with no definite answer; see attempts.reducer.js. */
export const attemptPropType = PropTypes.shape({
  eventId: PropTypes.string.isRequired,
  eventTitle: PropTypes.string.isRequired,
  partySize: PropTypes.number.isRequired,
  status: PropTypes.oneOf(['sending', 'unconfirmed', 'notReceived']).isRequired,
});
