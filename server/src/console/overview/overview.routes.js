import { Router } from 'express';
import { getCourseStatus } from '../../club/club.queries.js';
import { getPinsByHole, listHoles } from '../../course/course.queries.js';
import { listUpcomingEvents } from '../../events/events.queries.js';
import { getPromotionPhase } from '../../promotions/promotionPhase.js';
import { listPromotions } from '../../promotions/promotions.queries.js';
import { CONDITION_OPTIONS } from '../club/courseStatus.editor.js';
import { loadActivity } from '../events/activity.routes.js';
import { renderPage } from '../renderPage.js';
import { buildChecklist } from './checklist.js';
import { countContent } from './overview.queries.js';

async function summariseToday(db, now) {
  const status = await getCourseStatus(db, now);
  const events = await listUpcomingEvents(db, now);
  const phases = (await listPromotions(db)).map((promotion) => getPromotionPhase(promotion, now));
  return {
    conditionLabel: CONDITION_OPTIONS.find(({ value }) => value === status?.condition)?.label,
    pinCount: (await getPinsByHole(db, now)).size,
    eventCount: events.filter((event) => event.status !== 'cancelled').length,
    promotionCount: phases.filter((phase) => phase === 'current').length,
  };
}

export function createOverviewRouter({ db }) {
  return Router().get('/', async (request, response) => {
    const { club, now } = response.locals;
    renderPage(response, 'overview/overview', {
      checklist: buildChecklist({
        club,
        holes: await listHoles(db),
        counts: await countContent(db),
      }),
      today: await summariseToday(db, now),
      ...(await loadActivity(db)),
    });
  });
}
