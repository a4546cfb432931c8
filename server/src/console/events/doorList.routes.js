import { Router } from 'express';
import { getEventStatus, isLiveBooking, isWaitingListOpen } from '../../../../common/booking.js';
import { bookingParamsSchema } from '../../bookings/bookings.schema.js';
import { setCheckIn } from '../../bookings/staffBookings.queries.js';
import { cancelBookingAsStaff, getEventBooking } from '../../bookings/staffBookings.service.js';
import { getEvent } from '../../events/eventLookup.js';
import { formatTimeRange } from '../../events/eventText.js';
import { Problem } from '../../http/problem.js';
import { countSubscribers } from '../../profile/profile.queries.js';
import { createEditor } from '../forms/editor.js';
import { redirectWithNotice, renderPage } from '../renderPage.js';
import { formatDoorListCsv, loadDoorList } from './doorList.js';
import { BOOKING_BADGES, getDoorListPath, getEventBadge, getEventPath } from './eventView.js';
import { phoneBookingEditor } from './guest.editors.js';

export function createDoorListRouter(dependencies) {
  const { db, clock } = dependencies;
  const router = Router();

  router.param('bookingId', (request, response, next, id) => {
    next(bookingParamsSchema.safeParse({ id }).success ? undefined : new Problem('not_found'));
  });

  router.get('/:eventId/bookings', async (request, response) => {
    const { now } = response.locals;
    const event = await getEvent(db, request.params.eventId);
    renderPage(response, 'events/doorList', {
      ...(await loadDoorList(db, event.id)),
      event,
      eventPath: getEventPath(event.id),
      badge: getEventBadge(event, now),
      bookingBadges: BOOKING_BADGES,
      timeRange: formatTimeRange(event, event.timeZone),
      isBookable: ['open', 'full'].includes(getEventStatus(event, now)),
      isWaitingListOpen: isWaitingListOpen(event, now),
      subscriberCount: await countSubscribers(db),
    });
  });

  router.get('/:eventId/bookings.csv', async (request, response) => {
    const event = await getEvent(db, request.params.eventId);
    const { confirmed } = await loadDoorList(db, event.id);
    const titleWords = event.title.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
    response.attachment(`${[...titleWords, 'door-list'].join('-')}.csv`);
    response.send(formatDoorListCsv(confirmed, event.timeZone));
  });

  router.all('/:eventId/bookings/new', createEditor(dependencies, phoneBookingEditor));

  router.get('/:eventId/bookings/:bookingId', async (request, response) => {
    const booking = await getEventBooking(db, request.params);
    renderPage(response, 'events/booking', {
      booking,
      isLive: isLiveBooking(booking),
      badge: BOOKING_BADGES[booking.status],
      doorListPath: getDoorListPath(booking.eventId),
    });
  });

  router.post('/:eventId/bookings/:bookingId/check-in', async (request, response) => {
    const booking = await getEventBooking(db, request.params);
    const doorListPath = getDoorListPath(booking.eventId);
    if (booking.status !== 'confirmed') {
      const message = `${booking.guestName} has no confirmed booking, so was not checked in.`;
      return redirectWithNotice(response, doorListPath, message, 'danger');
    }
    await setCheckIn(db, booking.id, request.body.isCheckedIn === 'yes' ? clock.now() : null);
    response.redirect(303, `${doorListPath}#check-in-${booking.id}`);
  });

  router.post('/:eventId/bookings/:bookingId/cancel', async (request, response) => {
    const { params } = request;
    await db.runTransaction((transaction) =>
      cancelBookingAsStaff(transaction, params, clock.now()),
    );
    redirectWithNotice(response, getDoorListPath(params.eventId), 'Booking cancelled');
  });

  return router;
}
