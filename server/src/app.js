import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import pinoHttp from 'pino-http';
import { LIMITS } from '../../common/limits.js';
import { createAuthRouter } from './auth/auth.routes.js';
import { createBookingsRouter } from './bookings/bookings.routes.js';
import { createConsoleRouter } from './console/console.routes.js';
import { createContentRouter } from './content/content.routes.js';
import { createEventsRouter } from './events/events.routes.js';
import { createOpenApiRouter } from './http/openApi.routes.js';
import { createProblemHandler, Problem } from './http/problem.js';
import { createSnapshots } from './http/snapshots.js';
import { createUnsubscribeRouter } from './mail/unsubscribe.routes.js';
import { createProfileRouter } from './profile/profile.routes.js';

// Headers and query strings carry tokens, so the log has neither.
const LOG_SERIALIZERS = {
  req: ({ method, url }) => ({ method, path: url.split('?')[0] }),
  res: ({ statusCode }) => ({ statusCode }),
};

const HELMET_OPTIONS = {
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // These concern only Internet Explorer, Flash and a filter that browsers have removed.
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
  // The only page outside the console is the unsubscribe form, which has inline styles.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      imgSrc: "'self'",
      mediaSrc: "'self'",
      styleSrc: "'unsafe-inline'",
      formAction: "'self'",
    },
  },
};

const PRIVATE_PATHS = ['/auth', '/bookings', '/profile', '/unsubscribe'];

function forbidCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export function createApp({ db, changeListener, clock, settings, logger }) {
  const snapshots = createSnapshots({ changeListener, clock });
  const dependencies = { db, clock, settings, logger, snapshots };

  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', settings.trustProxy);
  app.use(pinoHttp({ logger, serializers: LOG_SERIALIZERS, wrapSerializers: false }));

  // The console has its own headers, body parsers and error pages, and allows no other origin.
  app.use('/console', createConsoleRouter(dependencies));

  app.use(helmet(HELMET_OPTIONS));
  app.use(cors({ exposedHeaders: ['Date', 'ETag', 'Retry-After'], maxAge: 7200 }));
  app.use(express.json({ limit: LIMITS.jsonBodyBytes }));

  app.get('/health', async (request, response) => {
    await db.query('SELECT 1');
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });

  app.use(PRIVATE_PATHS, forbidCaching);
  // The busiest routers come first.
  app.use(createEventsRouter(dependencies));
  app.use(createBookingsRouter(dependencies));
  app.use(createContentRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createProfileRouter(dependencies));
  app.use(createUnsubscribeRouter(dependencies));
  app.use(createOpenApiRouter(dependencies));

  app.use((request) => {
    throw new Problem('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createProblemHandler(dependencies));
  return app;
}
