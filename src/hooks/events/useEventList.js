import { getEventStatus } from '../../../common/booking.js';
import { findLiveBooking } from '../../helpers/booking.helper.js';
import { getClubWallClock } from '../../helpers/clubTime.helper.js';
import { describeEventStatus, getDateGroupTitle } from '../../helpers/eventList.helper.js';
import { hasEventEnded } from '../../helpers/eventTime.helper.js';
import { findAttempt } from '../../reducers/attempts.reducer.js';
import useGuest from '../profile/useGuest.js';
import useClubContent from '../useClubContent.js';
import useNow from '../useNow.js';
import useEventsAndBookings from './useEventsAndBookings.js';
import useNewEventIds from './useNewEventIds.js';

/** One row per upcoming event: EventCard's props, and a `heading` on the first of each group. */
const useEventList = () => {
  const { query, bookings } = useEventsAndBookings();
  const { attempts } = useGuest();
  const newIds = useNewEventIds(query.data);
  const now = useNow();
  const today = getClubWallClock(useClubContent('club').data, now);

  const events = (query.data ?? []).filter((event) => !hasEventEnded(event, now));
  const groupTitles = events.map((event) => getDateGroupTitle(event, today));
  const rows = events.map((event, index) => {
    const booking = findLiveBooking(bookings, event.id);
    const isUnconfirmed = findAttempt(attempts, event.id)?.status === 'unconfirmed';
    return {
      event,
      heading: groupTitles[index] === groupTitles[index - 1] ? null : groupTitles[index],
      isNew: newIds.has(event.id),
      isDimmed: !booking && ['closed', 'cancelled'].includes(getEventStatus(event, now)),
      ...describeEventStatus({ event, booking, isUnconfirmed }, now),
    };
  });
  return { query, rows };
};

export default useEventList;
