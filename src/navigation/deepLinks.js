import * as Linking from 'expo-linking';
import { ROUTES } from '../constants/routes.constants.js';

const parseHoleNumber = { holeNumber: Number };

const PATHS = {
  // A link opens its screen on top of the tabs, so Back always leads somewhere.
  initialRouteName: ROUTES.TABS,
  screens: {
    [ROUTES.TABS]: {
      screens: {
        [ROUTES.HOME]: '',
        [ROUTES.EVENTS]: 'events',
        [ROUTES.DINING]: 'dining',
        [ROUTES.COURSE]: 'course',
        [ROUTES.SCORES]: 'scores',
      },
    },
    [ROUTES.PROMOTION]: 'promotions/:promotionId',
    [ROUTES.CLUB]: 'club',
    [ROUTES.PHOTO_SHARE]: 'photo',
    [ROUTES.EVENT]: 'events/:eventId',
    [ROUTES.BOOKING]: 'bookings/:bookingId',
    [ROUTES.MY_BOOKINGS]: 'bookings',
    [ROUTES.MENU]: 'dining/:restaurantId',
    [ROUTES.HOLE_GUIDE]: { path: 'course/:holeNumber', parse: parseHoleNumber },
    [ROUTES.PRO_TIPS]: { path: 'tips', parse: parseHoleNumber },
    [ROUTES.SEASON_STATS]: { path: 'seasons/:year', parse: { year: Number } },
    [ROUTES.BACKUP]: 'backup',
    [ROUTES.NEW_ROUND]: 'new-round',
    [ROUTES.SCORECARD]: 'rounds/:roundId',
    [ROUTES.ROUND_SUMMARY]: 'rounds/:roundId/summary',
    [ROUTES.PROFILE]: 'profile',
    [ROUTES.PRIVACY]: 'privacy',
  },
};

export const deepLinks = { prefixes: [Linking.createURL('')], config: PATHS };
