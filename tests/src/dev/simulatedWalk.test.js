import { measureMetres } from '../../../common/geometry.js';
import { createSimulatedWalk, WALK_METRES_PER_SECOND } from '../../../dev/simulatedWalk.js';
import { buildHole } from '../../fixtures/clubContent.js';

const [firstHole, lastHole] = [1, 2].map(buildHole);

async function startWalk(holes = [firstHole, lastHole]) {
  const clubService = { getContent: async () => holes };
  const location = createSimulatedWalk({ walk: lastHole.number }, { clubService });
  const fixes = [];
  const stopWatch = await location.watchPosition((fix) => fixes.push(fix));
  const walkBetween = (from, to) =>
    jest.advanceTimersByTime(Math.round(measureMetres(from, to) / WALK_METRES_PER_SECOND) * 1000);
  return { fixes, stopWatch, walkBetween };
}

const assertNear = (fix, position) =>
  expect(measureMetres(fix, position)).toBeLessThanOrEqual(WALK_METRES_PER_SECOND);

test('starts on the tee of the chosen hole', async () => {
  const { fixes } = await startWalk();
  assertNear(fixes[0], lastHole.tee);
});

test('walks to the green', async () => {
  const { fixes, walkBetween } = await startWalk();
  walkBetween(lastHole.tee, lastHole.green.centre);
  assertNear(fixes.at(-1), lastHole.green.centre);
});

test('continues from the last green to the first tee', async () => {
  const { fixes, walkBetween } = await startWalk();
  walkBetween(lastHole.tee, lastHole.green.centre);
  walkBetween(lastHole.green.centre, firstHole.tee);
  assertNear(fixes.at(-1), firstHole.tee);
});

test('reports nothing after the watch is stopped', async () => {
  const { fixes, stopWatch, walkBetween } = await startWalk();
  stopWatch();
  walkBetween(lastHole.tee, lastHole.green.centre);
  expect(fixes).toHaveLength(1);
});

test('rejects a course with no mapped hole', async () => {
  const holes = [{ ...lastHole, tee: null, green: null }];
  await expect(startWalk(holes)).rejects.toThrow(/needs a mapped hole/);
});
