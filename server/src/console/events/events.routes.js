import { Router } from 'express';
import { runContentTransaction } from '../../content/content.queries.js';
import { listEvents } from '../../events/events.queries.js';
import { announceEvent, deleteEvent } from '../../events/events.service.js';
import { formatCount } from '../../formatCount.js';
import { createEditor } from '../forms/editor.js';
import { redirectWithNotice, renderPage } from '../renderPage.js';
import { createDoorListRouter } from './doorList.routes.js';
import { eventEditor } from './event.editor.js';
import { EVENT_LIST_LINK, getDoorListPath, getEventBadge } from './eventView.js';
import { cancellationEditor, messageEditor } from './guest.editors.js';
import { duplicateEditor, moveEditor } from './schedule.editors.js';

export function createEventsConsoleRouter(dependencies) {
  const { db, clock } = dependencies;
  const router = Router();

  router.get('/', async (request, response) => {
    const { now } = response.locals;
    const events = await listEvents(db);
    const groups = [
      { title: 'Coming up', events: events.filter(({ endsAt }) => endsAt > now) },
      { title: 'Past', events: events.filter(({ endsAt }) => endsAt <= now).reverse() },
    ];
    renderPage(response, 'events/eventList', {
      groups: groups.filter((group) => group.events.length > 0),
      getEventBadge,
    });
  });

  router.all(['/new', '/:eventId/edit'], createEditor(dependencies, eventEditor));
  router.all('/:eventId/move', createEditor(dependencies, moveEditor));
  router.all('/:eventId/duplicate', createEditor(dependencies, duplicateEditor));
  router.all('/:eventId/message', createEditor(dependencies, messageEditor));
  router.all('/:eventId/cancel', createEditor(dependencies, cancellationEditor));

  router.post('/:eventId/announce', async (request, response) => {
    const { eventId } = request.params;
    const mailCount = await db.runTransaction((transaction) =>
      announceEvent(transaction, eventId, clock.now()),
    );
    const notice = `Announcing to ${formatCount(mailCount, 'guest')}`;
    redirectWithNotice(response, getDoorListPath(eventId), notice);
  });

  router.post('/:eventId/delete', async (request, response) => {
    await runContentTransaction(db, (transaction) =>
      deleteEvent(transaction, request.params.eventId),
    );
    redirectWithNotice(response, EVENT_LIST_LINK.path, 'Event deleted');
  });

  return router.use(createDoorListRouter(dependencies));
}
