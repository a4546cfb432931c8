import { Router } from 'express';
import { getClub } from '../club/club.queries.js';
import { unsubscribeGuest } from '../profile/profile.queries.js';
import { renderHtml } from './renderMessage.js';
import { verifyUnsubscribeQuery } from './unsubscribeLink.js';

const PAGES = {
  confirmation: {
    heading: 'Stop event announcements?',
    paragraphs: ['You will still get e-mails about your own bookings.'],
    submitLabel: 'Unsubscribe',
  },
  success: {
    heading: "You're unsubscribed",
    paragraphs: ['You can turn announcements back on in the app, under Profile.'],
  },
  invalidLink: {
    heading: "This link doesn't work",
    paragraphs: [
      'Open the whole link from the e-mail, or turn announcements off in the app, under Profile.',
    ],
  },
};

export function createUnsubscribeRouter({ db, settings }) {
  const renderPage = async (page) => renderHtml(page, await getClub(db));

  async function verifyLink(request, response, next) {
    response.locals.guestId = verifyUnsubscribeQuery(settings, request.query);
    if (response.locals.guestId) return next();
    response.status(404).send(await renderPage(PAGES.invalidLink));
  }

  const router = Router();

  // Mail scanners follow links, so a GET only shows the form.
  router.get('/unsubscribe', verifyLink, async (request, response) => {
    response.send(await renderPage(PAGES.confirmation));
  });

  // Serves both that form and a mail client's one-click request (RFC 8058).
  router.post('/unsubscribe', verifyLink, async (request, response) => {
    await unsubscribeGuest(db, response.locals.guestId);
    response.send(await renderPage(PAGES.success));
  });

  return router;
}
