import cors from 'cors';
import express from 'express';
import { once } from 'node:events';
import { launchChromium } from './chromium.js';

const HTML_SIZE_LIMIT = '5mb';

/** Scripts are off and every request is refused, so the HTML can use only what it contains. */
async function renderPdf(browser, html) {
  const context = await browser.newContext({ javaScriptEnabled: false, offline: true });
  try {
    await context.route('**/*', (route) => route.abort());
    const page = await context.newPage();
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await context.close();
  }
}

/** Does expo-print's job for the browser: POST HTML to `url` and receive a PDF. Loopback only. */
export async function startPrintServer({ port = 0 } = {}) {
  let browserPromise = null;

  function getBrowser() {
    browserPromise ??= launchChromium().catch((error) => {
      browserPromise = null;
      throw error;
    });
    return browserPromise;
  }

  const server = express()
    .use(cors(), express.text({ type: 'text/html', limit: HTML_SIZE_LIMIT }))
    .post('/', async (request, response) => {
      if (!request.body) return response.status(415).send('Send a text/html body');
      return response.type('pdf').send(await renderPdf(await getBrowser(), request.body));
    })
    .listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await (await browserPromise)?.close();
    },
  };
}
