import { formatRelativeTime } from './clubCalendar.js';
import { CURLEW_ROOM_MENU } from './menus/curlewRoom.js';
import { HALFWAY_HUT_MENU } from './menus/halfwayHut.js';
import { SPIKE_BAR_MENU } from './menus/spikeBar.js';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const RESTAURANTS = [
  {
    id: 'spike-bar',
    name: 'The Spike Bar',
    hoursText: 'Daily 07:30–22:00',
    hours: { days: EVERY_DAY, opens: '07:30', closes: '22:00' },
    illustration: 'bar',
    menu: SPIKE_BAR_MENU,
    menuAgeDays: 2,
  },
  {
    id: 'halfway-hut',
    name: 'Halfway Hut',
    hoursText: 'Daily 09:00–16:00 · By the 10th tee',
    hours: { days: EVERY_DAY, opens: '09:00', closes: '16:00' },
    illustration: 'hut',
    menu: HALFWAY_HUT_MENU,
    menuAgeDays: 11,
  },
  {
    id: 'curlew-room',
    name: 'The Curlew Room',
    hoursText: 'Wednesday to Sunday 18:00–22:30',
    hours: { days: [3, 4, 5, 6, 7], opens: '18:00', closes: '22:30' },
    illustration: 'table',
    menu: CURLEW_ROOM_MENU,
    menuAgeDays: 1,
  },
];

const toSlug = (name) => name.toLowerCase().replace(/[^a-z0-9]+/g, '-');

export const buildRestaurants = (now) =>
  RESTAURANTS.map(({ id, name, hoursText, hours, illustration, menuAgeDays }) => ({
    id,
    name,
    hoursText,
    imageUrl: `media/${illustration}.png`,
    weeklyHours: hours.days.map((day) => ({ day, opens: hours.opens, closes: hours.closes })),
    menuUpdatedAt: formatRelativeTime(now, -menuAgeDays, '10:15'),
  }));

/** `menu` maps each section to rows of [name, description, priceText, ...dietaryTags]. */
const listMenuItems = ({ id: restaurantId, menu }) =>
  Object.entries(menu).flatMap(([section, rows]) =>
    rows.map(([name, description, priceText, ...dietaryTags]) => ({
      id: `${restaurantId}-${toSlug(name)}`,
      restaurantId,
      section,
      name,
      description,
      priceText,
      dietaryTags,
    })),
  );

export const buildMenuItems = () => RESTAURANTS.flatMap(listMenuItems);
