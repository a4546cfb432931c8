import fc from 'fast-check';
import { measureYards } from '../../../common/geometry.js';
import { buildHoleLayout } from '../../../src/golf/course/holeLayout.js';
import { doBoxesOverlap, isInsideBox, padBox } from '../../../src/golf/course/plane.js';
import { measureYardages } from '../../../src/golf/course/yardages.js';
import { buildThumbnail } from '../../../src/helpers/holeThumbnail.helper.js';
import { buildDrawing } from '../../../src/helpers/mapDrawing.helper.js';
import { layOutMapLabels } from '../../../src/helpers/mapLabels.helper.js';
import { createViewport, projectMarkers } from '../../../src/helpers/mapViewport.helper.js';
import { getMapBoxes } from '../../../src/styles/course/holeMap.styles.js';
import { buildHole } from '../../fixtures/clubContent.js';
import { offsetPosition } from '../../fixtures/holePositions.js';

const SMALLEST_MAP = { width: 320, height: 400 };
const plainHole = buildHole(1);
const toCoordinates = ({ lat, lng }) => [lng, lat];

function buildMap(hole, { fix, target, size = SMALLEST_MAP } = {}) {
  const layout = buildHoleLayout(hole);
  const { hole: holeBox, ...controls } = getMapBoxes(size);
  const controlBoxes = Object.values(controls);
  const viewport = createViewport(layout, holeBox, false);
  const yardages = measureYardages({ hole, layout, fix, target });
  const markers = projectMarkers({ layout, viewport, yardages });
  const map = { layout, size, holeBox, controlBoxes, viewport, yardages, markers };
  return { ...map, labels: layOutMapLabels({ ...map, unit: 'yards' }) };
}

const drawHole = (hole) => buildDrawing({ ...buildMap(hole), seed: hole.number });

test.each([-180, 0, 180])('fits a hole that bends %i yards clear of the controls', (east) => {
  const corner = offsetPosition(plainHole.tee, { north: 220, east });
  const lineOfPlay = [plainHole.tee, corner, plainHole.green.centre].map(toCoordinates);

  const { markers, holeBox } = buildMap({ ...plainHole, outlines: { lineOfPlay } });

  const isOutside = (point) => !isInsideBox(point, padBox(holeBox, 0.01));
  expect(markers.lineOfPlay.filter(isOutside)).toEqual([]);
});

test('converts a screen point back to the position drawn there', () => {
  const [hazard] = plainHole.hazards;
  const { viewport } = buildMap(plainHole);

  const position = viewport.findPosition(viewport.projectPosition(hazard));

  expect(measureYards(position, hazard)).toBeCloseTo(0);
});

test('labels a dozen bunkers with their distances alone', () => {
  const hazards = Array.from({ length: 12 }, (_, index) => ({
    name: 'Bunker',
    ...offsetPosition(plainHole.tee, { north: 180 + 20 * index, east: index % 2 ? 22 : -22 }),
  }));

  const { labels } = buildMap({ ...plainHole, hazards });

  expect(labels.map(({ name }) => name)).toEqual(Array(12).fill(''));
});

test('shortens a long hazard name to its kind', () => {
  const hazards = [{ ...plainHole.hazards[0], name: 'Right greenside bunker' }];

  const { labels } = buildMap({ ...plainHole, hazards }, { size: { width: 390, height: 490 } });

  expect(labels[0].name).toBe('Bunker');
});

test('never lets a label overlap another label or a control', () => {
  const position = fc
    .record({ north: fc.integer({ min: 0, max: 430 }), east: fc.integer({ min: -60, max: 60 }) })
    .map((offset) => offsetPosition(plainHole.tee, offset));
  const hazard = fc
    .tuple(fc.constantFrom('Bunker', 'Pond', 'Out of bounds'), position)
    .map(([name, coordinates]) => ({ name, ...coordinates }));
  const scenario = fc.record({
    hazards: fc.array(hazard, { minLength: 8, maxLength: 20 }),
    fix: fc.option(position),
    target: fc.option(position),
  });

  const property = fc.property(scenario, ({ hazards, fix, target }) => {
    const { labels, controlBoxes } = buildMap({ ...plainHole, hazards }, { fix, target });
    const boxes = [...labels.map(({ box }) => box), ...controlBoxes];
    const overlapping = labels.filter(({ box }) =>
      boxes.some((other) => other !== box && doBoxesOverlap(box, other)),
    );
    expect(overlapping).toEqual([]);
  });
  fc.assert(property, { seed: 7, numRuns: 40 });
});

test('draws a hole with the same texture every time', () => {
  expect(drawHole(plainHole)).toEqual(drawHole(plainHole));
});

test("bounds the stripe count when the tee's longitude has the wrong sign", () => {
  const { fairway } = drawHole({
    ...plainHole,
    tee: { ...plainHole.tee, lng: -plainHole.tee.lng },
  });

  expect(fairway.stripePath.match(/M/g).length).toBeLessThan(100);
});

const { tee, green } = plainHole;
const [teePair, greenPair] = [tee, green.centre].map(toCoordinates);

test.each([
  ['a green with no depth', { green: { ...green, front: green.centre, back: green.centre } }],
  ['a green on its tee', { green: { front: tee, centre: tee, back: tee } }],
  ['no tee lengths', { lengthsByTee: {} }],
  ['a repeated point in its line', { outlines: { lineOfPlay: [teePair, teePair, greenPair] } }],
  ['a ring with no area', { outlines: { water: [[teePair, teePair, teePair, teePair]] } }],
])('produces only finite path data for a hole with %s', (_description, overrides) => {
  const hole = { ...plainHole, ...overrides };

  // Invalid path data crashes the native SVG view.
  expect(JSON.stringify([drawHole(hole), buildThumbnail(hole)])).not.toMatch(/NaN|Infinity|null/);
});
