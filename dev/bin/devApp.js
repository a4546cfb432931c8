// npm run dev:app: the app on the in-memory club service, with no database.
import { join } from 'node:path';
import cors from 'cors';
import express from 'express';
import { buildDemoContent } from '../demo/content.js';
import { startHttpServer } from '../httpServer.js';
import { printBanner } from '../launcher/banner.js';
import { parseCommandLine } from '../launcher/commandLine.js';
import { startExpoServer } from '../launcher/expoServer.js';
import { runUntilInterrupted } from '../launcher/lifecycle.js';
import { requireFreePort } from '../launcher/ports.js';
import { startPrintServer } from '../printServer.js';
import { TEST_LOGINS } from '../testLogins.js';

// The service runs inside the app. This gives it the demo club's files and shows its codes.
const demoFiles = express()
  .use(cors())
  .use('/media', express.static(join(import.meta.dirname, '../demo/media')))
  .get('/content.json', (request, response) => {
    const json = JSON.stringify(buildDemoContent(new Date()));
    response.type('json').send(json.replaceAll('"media/', '"/media/'));
  })
  .post('/codes', express.json(), ({ body }, response) => {
    console.log(`Sign-in code for ${body.email}: ${body.code}`);
    response.sendStatus(204);
  });

await runUntilInterrupted(async (track) => {
  const appOptions = parseCommandLine();
  const servicePort = await requireFreePort('PORT', 4000);
  const appPort = await requireFreePort('APP_PORT', 8081);

  track(await startHttpServer(demoFiles, { port: servicePort, host: '0.0.0.0' }));
  const printServer = track(await startPrintServer());
  const devOptions = { ...appOptions, isInMemory: true, servicePort, printUrl: printServer.url };
  const expoServer = track(startExpoServer({ port: appPort, devOptions }));
  await expoServer.waitUntilReady();

  printBanner(appPort, {
    'Club service': 'in memory; a reload forgets its bookings',
    'Sign-in codes': 'printed here',
    'Guest login': `${TEST_LOGINS.guest.email}, or any other address`,
  });
  await expoServer.waitForExit();
});
