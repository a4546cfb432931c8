import { getEventStatus } from '../../common/booking.js';
import { formatRelativeTime } from './clubCalendar.js';
import { EVENT_DEFINITIONS } from './eventDefinitions.js';

function buildEvent({ illustration, schedule, cutoffs, places, ...fields }, now) {
  const event = {
    ...fields,
    ...places,
    imageUrl: `media/${illustration}.png`,
    startsAt: formatRelativeTime(now, schedule.day, schedule.start),
    endsAt: formatRelativeTime(now, schedule.day, schedule.end),
    bookingCutoff: formatRelativeTime(now, ...cutoffs.booking),
    cancelCutoff: formatRelativeTime(now, ...cutoffs.cancel),
  };
  return { ...event, status: getEventStatus(event, now) };
}

export const buildEvents = (now) =>
  EVENT_DEFINITIONS.map((definition) => buildEvent(definition, now));
