import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { extractText } from 'unpdf';
import { startPrintServer } from '../../dev/printServer.js';
import { buildRoundHtml } from '../../src/helpers/pdf/roundPdf.helper.js';
import { buildRatedCourse, buildRound, buildStrokes } from '../fixtures/rounds.js';

const printServer = await startPrintServer();
after(printServer.stop);

async function printPages(html) {
  const response = await fetch(printServer.url, {
    method: 'POST',
    headers: { 'Content-Type': 'text/html' },
    body: html,
  });
  return (await extractText(new Uint8Array(await response.arrayBuffer()))).text;
}

test('scripts in the HTML do not run', async () => {
  assert.deepEqual(await printPages('<p>Card</p><script>document.write("Script")</script>'), [
    'Card',
  ]);
});

test('the HTML can load nothing from the network', async (context) => {
  const handleRequest = context.mock.fn((request, response) => response.end());
  const imageServer = createServer(handleRequest).listen(0, '127.0.0.1');
  context.after(() => imageServer.close());
  await once(imageServer, 'listening');

  await printPages(`<img src="http://127.0.0.1:${imageServer.address().port}/image.png">`);

  assert.equal(handleRequest.mock.callCount(), 0);
});

test('a body that is not HTML is refused', async () => {
  assert.equal((await fetch(printServer.url, { method: 'POST', body: 'Card' })).status, 415);
});

const readFont = (family, weight, path) => ({
  family,
  weight,
  base64: readFileSync(`node_modules/@expo-google-fonts/${path}.ttf`, 'base64'),
});

for (const teeNames of [Array(4).fill('yellow'), ['white', 'yellow', 'red', 'red']]) {
  test(`the fullest card from ${[...new Set(teeNames)].join(', ')} tees fits WebKit's smaller page`, async () => {
    const round = buildRound({
      course: buildRatedCourse(),
      clubName: 'The Honourable Company of Northumberland Golfers',
      format: 'match',
      options: { isCourseRated: true },
      players: teeNames.map((tee, index) => ({
        name: `Maximilian Featherstonehaugh ${index}`,
        handicapIndex: index * 18,
        tee,
        strokes: [null, null, ...buildStrokes(180).slice(2)],
      })),
    });
    const fonts = [
      readFont('Fraunces', 600, 'fraunces/600SemiBold/Fraunces_600SemiBold'),
      readFont('Inter', 400, 'inter/400Regular/Inter_400Regular'),
      readFont('Inter', 600, 'inter/600SemiBold/Inter_600SemiBold'),
    ];
    const webKitPage = '<style>@page { size: 1052px 744px; }</style>';

    assert.equal((await printPages(buildRoundHtml(round, { fonts }) + webKitPage)).length, 1);
  });
}
