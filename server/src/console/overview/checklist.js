import { isScorecardComplete } from '../../course/scorecardRules.js';

/** What a new club adds, in order. */
export function buildChecklist({ club, holes, counts }) {
  const mappedCount = holes.filter(({ tee, green }) => tee && green).length;
  return [
    {
      label: 'Name the club',
      detail: 'With its time zone and contact details.',
      path: '/console/club',
      isDone: club.name !== '',
    },
    {
      label: 'Add the scorecard',
      detail: 'Import it from a spreadsheet, or type it in.',
      path: '/console/course',
      isDone: isScorecardComplete(holes),
    },
    {
      label: 'Map the holes',
      detail: `For maps and distances. ${mappedCount} of ${holes.length} mapped.`,
      path: '/console/course',
      isDone: mappedCount === holes.length,
    },
    {
      label: 'Publish a menu',
      detail: 'Add a restaurant, then import or type its dishes.',
      path: '/console/menus',
      isDone: counts.menuItemCount > 0,
    },
    {
      label: 'Add an event',
      detail: 'Guests book it from the app.',
      path: '/console/events',
      isDone: counts.eventCount > 0,
    },
    {
      label: 'Add a promotion',
      detail: 'The first thing guests see.',
      path: '/console/promotions',
      isDone: counts.promotionCount > 0,
    },
    {
      label: 'Add a pro tip',
      detail: 'For one hole, or the whole course.',
      path: '/console/tips',
      isDone: counts.tipCount > 0,
    },
  ];
}
