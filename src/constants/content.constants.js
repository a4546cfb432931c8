/** What the club publishes: its route, and the fields that identify a genuine reply. */
export const CONTENT = {
  club: { path: '/club', isList: false, fields: ['name', 'timeZone', 'tees'] },
  promotions: { path: '/promotions', isList: true, fields: ['id', 'title', 'startsAt', 'endsAt'] },
  events: {
    path: '/events',
    isList: true,
    fields: ['id', 'title', 'startsAt', 'placesLeft', 'status'],
  },
  restaurants: { path: '/restaurants', isList: true, fields: ['id', 'name', 'hoursText'] },
  menuItems: {
    path: '/menu-items',
    isList: true,
    fields: ['id', 'restaurantId', 'name', 'dietaryTags'],
  },
  holes: { path: '/holes', isList: true, fields: ['number', 'par', 'strokeIndex', 'lengthsByTee'] },
  tips: { path: '/tips', isList: true, fields: ['id', 'title', 'body'] },
};
