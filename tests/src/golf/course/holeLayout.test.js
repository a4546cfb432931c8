import { METRES_PER_YARD } from '../../../../common/geometry.js';
import { classifyHazard } from '../../../../src/golf/course/hazardKinds.js';
import { buildHoleLayout } from '../../../../src/golf/course/holeLayout.js';
import { isInsideRing, measureDistance } from '../../../../src/golf/course/plane.js';
import { buildHole } from '../../../fixtures/clubContent.js';
import { offsetPosition } from '../../../fixtures/holePositions.js';

const hole = buildHole(1);
const locateFromTee = (north, east) => offsetPosition(hole.tee, { north, east });

const buildGreen = (centre, { north = 0, east = 0 }) => ({
  front: offsetPosition(centre, { north: -north, east: -east }),
  centre,
  back: offsetPosition(centre, { north, east }),
});

const buildRing = (centre) =>
  [{ north: 5 }, { east: 5 }, { north: -5 }, { east: -5 }, { north: 5 }]
    .map((offset) => offsetPosition(centre, offset))
    .map(({ lat, lng }) => [lng, lat]);

describe.each([
  { bearingDegrees: 270, lat: 55.5, lng: -1.6 },
  { bearingDegrees: 180, lat: -37.97, lng: 145.03 },
  { bearingDegrees: 50, lat: -34.6, lng: -58.4 },
  { bearingDegrees: 125, lat: 68.3, lng: 14.1 },
])('a hole at $lat, $lng on a bearing of $bearingDegrees', ({ bearingDegrees, ...tee }) => {
  const cosine = Math.cos((bearingDegrees * Math.PI) / 180);
  const sine = Math.sin((bearingDegrees * Math.PI) / 180);
  const rotateOffset = (forward, right = 0) => ({
    north: forward * cosine - right * sine,
    east: forward * sine + right * cosine,
  });
  const layout = buildHoleLayout({
    ...hole,
    tee,
    green: buildGreen(offsetPosition(tee, rotateOffset(390)), rotateOffset(15)),
    hazards: [{ name: 'Bunker', ...offsetPosition(tee, rotateOffset(200, 20)) }],
  });

  test('has its green straight above the tee, at its true distance', () => {
    expect(layout.green.centre.x).toBeCloseTo(0);
    expect(layout.green.centre.y).toBeCloseTo(-390 * METRES_PER_YARD);
  });

  test('draws a hazard on the side where the player sees it', () => {
    expect(layout.hazards[0].point.x).toBeCloseTo(20 * METRES_PER_YARD);
    expect(layout.hazards[0].side).toBe('right');
  });
});

describe('a hole with no outlines', () => {
  test('gets a green around its centre', () => {
    const { green, greens } = buildHoleLayout(hole);

    expect(isInsideRing(green.centre, greens[0])).toBe(true);
  });

  test('gets a bunker around each bunker point', () => {
    const { hazards, bunkers } = buildHoleLayout(hole);

    expect(isInsideRing(hazards[0].point, bunkers[0])).toBe(true);
  });

  test("gets its dogleg from the green's axis and the card length", () => {
    const { frame, lineOfPlay } = buildHoleLayout({
      ...hole,
      lengthsByTee: { white: 400 },
      green: buildGreen(locateFromTee(250 + 120, 90), { north: 12, east: 9 }),
    });

    expect(measureDistance(lineOfPlay[1], frame.toPoint(locateFromTee(250)))).toBeLessThan(1);
  });

  test('stays straight when its green faces the tee, whatever the card length', () => {
    expect(buildHoleLayout({ ...hole, lengthsByTee: { white: 430 } }).lineOfPlay).toHaveLength(2);
  });
});

describe('a hole with outlines', () => {
  test('gets no sketch of a bunker that is outlined', () => {
    const outlines = { bunkers: [buildRing(hole.hazards[0])] };

    expect(buildHoleLayout({ ...hole, outlines }).bunkers).toHaveLength(1);
  });

  test.each([
    ['Beach', 1],
    ['Lake', 0],
  ])('with water named "%s" has %i seas', (name, expectedCount) => {
    const hazard = { name, ...locateFromTee(200, 40) };
    const outlines = { water: [buildRing(hazard)] };

    expect(buildHoleLayout({ ...hole, hazards: [hazard], outlines }).seas).toHaveLength(
      expectedCount,
    );
  });

  test('lists the parts that had to be sketched', () => {
    const outlines = { fairways: [buildRing(locateFromTee(250))] };

    expect(buildHoleLayout({ ...hole, outlines }).sketchedParts).toEqual(['green']);
  });

  test('gets no fairway when it is a par 3 without one', () => {
    const parThree = buildHole(3);
    const outlines = { greens: [buildRing(parThree.green.centre)] };

    expect(buildHoleLayout({ ...parThree, outlines }).fairways).toEqual([]);
  });

  test('has a longer tee behind the start of its line of play', () => {
    const lineOfPlay = [hole.tee, hole.green.centre].map(({ lat, lng }) => [lng, lat]);
    const lengthsByTee = { black: 420, white: 390 };

    const { teeMarkers } = buildHoleLayout({ ...hole, lengthsByTee, outlines: { lineOfPlay } });

    expect(teeMarkers[0].point.y).toBeCloseTo(30 * METRES_PER_YARD);
  });
});

test.each([
  ['Left fairway bunker', 'bunker'],
  ['Burn bunker', 'bunker'],
  ['Mill Burn', 'stream'],
  ['POND', 'water'],
  ['Gorse', 'trees'],
  ['Out of bounds', 'other'],
  ['Seat', 'other'],
])('classifies the hazard "%s" as %s', (name, expectedKind) => {
  expect(classifyHazard(name).kind).toBe(expectedKind);
});
