// The parts of the console's first page that show bookings and mail.
import { Router } from 'express';
import { listRecentBookings } from '../../bookings/staffBookings.queries.js';
import {
  deleteRejectedMail,
  listFailingMail,
  retryRejectedMail,
} from '../../mail/delivery.queries.js';
import { redirectWithNotice } from '../renderPage.js';
import { BOOKING_BADGES } from './eventView.js';

const RECENT_BOOKING_LIMIT = 10;
const FAILING_MAIL_LIMIT = 5;

/** The data for recentBookings.eta and failingMail.eta. */
export async function loadActivity(db) {
  return {
    recentBookings: await listRecentBookings(db, RECENT_BOOKING_LIMIT),
    failingMail: await listFailingMail(db, FAILING_MAIL_LIMIT),
    bookingBadges: BOOKING_BADGES,
  };
}

export function createRejectedMailRouter({ db }) {
  const router = Router();

  router.post('/retry', async (request, response) => {
    await retryRejectedMail(db);
    redirectWithNotice(response, '/console', 'Trying the refused e-mails again');
  });

  router.post('/discard', async (request, response) => {
    await deleteRejectedMail(db);
    redirectWithNotice(response, '/console', 'Refused e-mails discarded');
  });

  return router;
}
