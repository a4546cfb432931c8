import compression from 'compression';
import cookieParser from 'cookie-parser';
import { Router } from 'express';
import helmet from 'helmet';
import { Problem } from '../http/problem.js';
import { createAssetsRouter } from './assets.routes.js';
import { createClubRouter } from './club/club.routes.js';
import { createCourseRouter } from './course/course.routes.js';
import { createDiningRouter } from './dining/dining.routes.js';
import { createErrorPageHandler } from './errorPage.js';
import { createRejectedMailRouter } from './events/activity.routes.js';
import { createEventsConsoleRouter } from './events/events.routes.js';
import { createFormParser } from './forms/parseForm.js';
import { createImportsRouter } from './imports/imports.routes.js';
import { createOverviewRouter } from './overview/overview.routes.js';
import { createPinsRouter } from './pins/pins.routes.js';
import { createPromotionsRouter } from './promotions/promotions.routes.js';
import { createPageContext } from './renderPage.js';
import { createStaffSessions } from './signIn/sessions.js';
import { createSignInRouter } from './signIn/signIn.routes.js';
import { createStaffRouter } from './staff/staff.routes.js';
import { createTipsRouter } from './tips/tips.routes.js';

const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      connectSrc: ["'self'"],
      // blob: previews a chosen file; https: shows media that a load file links to.
      imgSrc: ["'self'", 'blob:', 'https:'],
      mediaSrc: ["'self'", 'blob:', 'https:'],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  xFrameOptions: { action: 'deny' },
};

/** PostgreSQL refuses NUL in a parameter, so such a URL names no record. */
function rejectNulInUrl(request, response, next) {
  next(request.url.includes('%00') ? new Problem('not_found') : undefined);
}

export function createConsoleRouter(dependencies) {
  const { settings, snapshots } = dependencies;
  const sessions = createStaffSessions(dependencies);
  const router = Router();

  router.use(helmet(SECURITY_HEADERS));
  // Pages are not compressed, because they hold a CSRF token beside reflected input (BREACH).
  router.use('/assets', compression(), createAssetsRouter());
  router.use(cookieParser(settings.secretKey), createPageContext(dependencies));
  router.use(sessions.loadSession, rejectNulInUrl);
  router.use(createSignInRouter(dependencies, sessions));

  // Every route below has a signed-in member of staff, a parsed body and a checked CSRF token.
  router.use(sessions.requireStaff, createFormParser(settings), sessions.checkCsrfToken);
  router.use(snapshots.invalidateOnWrite());

  router.use(createOverviewRouter(dependencies));
  router.use(createClubRouter(dependencies));
  router.use('/pins', createPinsRouter(dependencies));
  router.use('/promotions', createPromotionsRouter(dependencies));
  router.use('/events', createEventsConsoleRouter(dependencies));
  router.use('/rejected-mail', createRejectedMailRouter(dependencies));
  router.use('/menus', createDiningRouter(dependencies));
  router.use('/course', createCourseRouter(dependencies));
  router.use('/imports', createImportsRouter(dependencies));
  router.use('/tips', createTipsRouter(dependencies));
  router.use('/staff', createStaffRouter(dependencies));

  router.use(() => {
    throw new Problem('not_found');
  });
  router.use(createErrorPageHandler(dependencies));
  return router;
}
