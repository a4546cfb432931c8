import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import pinoHttp from 'pino-http';
import { LIMITS } from '../../common/limits.js';
import { createConsoleRouter } from './console/console.routes.js';
import { createContentRouter } from './content/content.routes.js';
import { createEventsRouter } from './events/events.routes.js';
import { createProblemHandler, Problem } from './http/problem.js';
import { createSnapshots } from './http/snapshots.js';

// Headers and query strings carry tokens, so the log has neither.
const LOG_SERIALIZERS = {
  req: ({ method, url }) => ({ method, path: url.split('?')[0] }),
  res: ({ statusCode }) => ({ statusCode }),
};

export function createApp({ db, changeListener, mailer, clock, settings, logger }) {
  const snapshots = createSnapshots({ changeListener, clock });
  const dependencies = { db, mailer, clock, settings, logger, snapshots };

  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', settings.trustProxy);
  app.use(pinoHttp({ logger, serializers: LOG_SERIALIZERS, wrapSerializers: false }));

  // The console has its own headers, body parsers and error pages, and allows no other origin.
  app.use('/console', createConsoleRouter(dependencies));

  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ exposedHeaders: ['Date', 'ETag', 'Retry-After'], maxAge: 7200 }));
  app.use(express.json({ limit: LIMITS.jsonBodyBytes }));

  app.get('/health', async (request, response) => {
    await db.query('SELECT 1');
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });

  app.use(createEventsRouter(dependencies));
  app.use(createContentRouter(dependencies));

  app.use((request) => {
    throw new Problem('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createProblemHandler(dependencies));
  return app;
}
