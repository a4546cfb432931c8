import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureMetres } from '../../common/geometry.js';
import { createSimulatedWalk, WALK_METRES_PER_SECOND } from '../../dev/simulatedWalk.js';
import { buildHole } from '../fixtures/clubContent.js';

const [firstHole, lastHole] = [1, 2].map(buildHole);

async function startWalk(context, holes = [firstHole, lastHole]) {
  context.mock.timers.enable({ apis: ['setInterval', 'Date'] });
  const clubService = { getContent: async () => holes };
  const location = createSimulatedWalk({ walk: lastHole.number }, { clubService });
  const fixes = [];
  const stopWatch = await location.watchPosition((fix) => fixes.push(fix));
  const walkBetween = (from, to) =>
    context.mock.timers.tick(Math.round(measureMetres(from, to) / WALK_METRES_PER_SECOND) * 1000);
  return { fixes, stopWatch, walkBetween };
}

const assertNear = (fix, position) =>
  assert.ok(measureMetres(fix, position) <= WALK_METRES_PER_SECOND);

test('starts on the tee of the chosen hole', async (context) => {
  const { fixes } = await startWalk(context);
  assertNear(fixes[0], lastHole.tee);
});

test('walks to the green', async (context) => {
  const { fixes, walkBetween } = await startWalk(context);
  walkBetween(lastHole.tee, lastHole.green.centre);
  assertNear(fixes.at(-1), lastHole.green.centre);
});

test('continues from the last green to the first tee', async (context) => {
  const { fixes, walkBetween } = await startWalk(context);
  walkBetween(lastHole.tee, lastHole.green.centre);
  walkBetween(lastHole.green.centre, firstHole.tee);
  assertNear(fixes.at(-1), firstHole.tee);
});

test('reports nothing after the watch is stopped', async (context) => {
  const { fixes, stopWatch, walkBetween } = await startWalk(context);
  stopWatch();
  walkBetween(lastHole.tee, lastHole.green.centre);
  assert.equal(fixes.length, 1);
});

test('rejects a course with no mapped hole', async (context) => {
  const holes = [{ ...lastHole, tee: null, green: null }];
  await assert.rejects(startWalk(context, holes), /needs a mapped hole/);
});
