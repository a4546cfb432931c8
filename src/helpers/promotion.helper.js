import { toClubWallClock } from './clubTime.helper.js';

/** The promotions running at `now`, soonest to end first. A stored copy may hold ended ones. */
export const listCurrentPromotions = (promotions, now) =>
  promotions
    .filter(({ startsAt, endsAt }) => Date.parse(startsAt) <= now && now < Date.parse(endsAt))
    .sort((first, second) => Date.parse(first.endsAt) - Date.parse(second.endsAt));

export const getSummary = ({ body }) => body.split('\n')[0];

// An offer that ends at midnight was last valid the day before.
const getLastDay = ({ endsAt }) => toClubWallClock(endsAt).subtract(1, 'second');

export function formatEndBadge(promotion, today) {
  const lastDay = getLastDay(promotion);
  if (lastDay.isSame(today, 'day')) return 'Ends today';
  return `Ends ${lastDay.format(lastDay.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY')}`;
}

const DAY_BOUNDARIES = ['00:00', '23:59'];

function formatBoundary(day, timestamp) {
  const date = day.format('dddd D MMMM YYYY');
  const time = toClubWallClock(timestamp).format('HH:mm');
  return DAY_BOUNDARIES.includes(time) ? date : `${date}, ${time}`;
}

export const formatValidity = (promotion) => ({
  from: formatBoundary(toClubWallClock(promotion.startsAt), promotion.startsAt),
  until: formatBoundary(getLastDay(promotion), promotion.endsAt),
});
