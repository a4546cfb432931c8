import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { LIMITS } from '../../../common/limits.js';
import { readCourse } from '../../../server/src/imports/course/readCourse.js';
import {
  buildArea,
  buildCourseFeatures,
  buildFeature,
  buildLine,
  toCoordinates,
  toGeoJson,
  toMetres,
} from './support/courseMaps.js';
import { joinTexts } from './support/sheets.js';

const SEVENTH = [
  [1050, 0],
  [1050, 300],
];
const readFeatures = (features, options) => readCourse(toGeoJson(features), options);
const replaceSeventh = (line) => buildCourseFeatures({ changes: { 7: { line } } });
const tagSeventh = (tags) =>
  replaceSeventh(buildLine({ '@id': 'way/7', golf: 'hole', ...tags }, SEVENTH));
const findSeventhTee = ({ holes }) => toMetres(holes.find(({ number }) => number === 7).tee);

test('gives the same holes whatever the order of the features', () => {
  const features = buildCourseFeatures();
  assert.deepEqual(readFeatures(features.toReversed()).holes, readFeatures(features).holes);
});

test('has nothing to say about a complete course', () => {
  const { holes, errors, warnings } = readFeatures(buildCourseFeatures());
  assert.deepEqual([holes.length, errors, warnings], [18, [], []]);
});

test('reads a par and stroke index where they are tagged', () => {
  const { holes } = readFeatures(tagSeventh({ ref: 7, par: '5', handicap: '11' }));
  assert.deepEqual(
    holes.slice(5, 7).map(({ par, strokeIndex }) => [par, strokeIndex]),
    [
      [null, null],
      [5, 11],
    ],
  );
});

test('joins the pieces of a line', () => {
  const pieces = [
    [
      [1050, 150],
      [1050, 300],
    ],
    [
      [1050, 150],
      [1050, 0],
    ],
  ];
  const coordinates = pieces.map((piece) => piece.map(toCoordinates));
  const line = buildFeature({ golf: 'hole', ref: '7' }, 'MultiLineString', coordinates);
  assert.deepEqual(findSeventhTee(readFeatures(replaceSeventh(line))), SEVENTH[0]);
});

describe('a line with no ref', () => {
  test('takes its number from its name', () => {
    assert.deepEqual(findSeventhTee(readFeatures(tagSeventh({ name: 'Hole 7' }))), SEVENTH[0]);
  });

  test('is named, with the hole that is missing', () => {
    const { warnings } = readFeatures(tagSeventh({ name: 'Par 3 practice' }));
    assert.match(
      joinTexts(warnings),
      /no hole number from 1 to 18: way\/7.\nThe file is missing hole 7/,
    );
  });

  test('takes the number that the editor gives it', () => {
    const result = readFeatures(tagSeventh({}), { mapping: [['way/7', '7']] });
    assert.deepEqual([findSeventhTee(result), result.warnings], [SEVENTH[0], []]);
  });
});

describe('two lines with one ref', () => {
  const rival = buildLine({ '@id': 'way/99', golf: 'hole', ref: '7' }, [
    [0, -900],
    [0, -700],
  ]);
  const features = [rival, ...buildCourseFeatures()];

  test('resolve to the one between its neighbours, with a warning', () => {
    const result = readFeatures(features);
    assert.deepEqual(findSeventhTee(result), SEVENTH[0]);
    assert.match(joinTexts(result.warnings), /Hole 7 has more than one line. way\/7 .* way\/99/);
  });

  test("resolve to the editor's choice", () => {
    const result = readFeatures(features, { mapping: [['way/99', '7']] });
    assert.deepEqual(findSeventhTee(result), [0, -900]);
  });
});

describe('several courses', () => {
  const buildBoundary = (name, y) =>
    buildArea({ leisure: 'golf_course', name }, [1400, y], 2200, 450);
  const buildTwoCourses = (holeCount) => [
    ...buildCourseFeatures({ holeCount, northOffset: 2000 }),
    ...buildCourseFeatures(),
  ];
  const BOUNDARIES = [buildBoundary('Shore', 150), buildBoundary('Heath', 2150)];

  test('are listed for the editor to choose from', () => {
    const { holes, errors } = readFeatures([...buildTwoCourses(18), ...BOUNDARIES]);
    assert.deepEqual(holes, []);
    assert.match(joinTexts(errors), /"Heath" \(18 holes\) and "Shore" \(18 holes\)/);
  });

  test('are chosen by name', () => {
    const result = readFeatures([...buildTwoCourses(18), ...BOUNDARIES], { courseName: 'heath' });
    assert.deepEqual(findSeventhTee(result), [1050, 2000]);
  });

  test('default to the only one with more than nine holes', () => {
    const result = readFeatures([...buildTwoCourses(9), ...BOUNDARIES]);
    assert.deepEqual(findSeventhTee(result), SEVENTH[0]);
    assert.match(joinTexts(result.warnings), /"Heath" \(9 holes\)/);
  });

  test('with no boundaries are told apart by their routing', () => {
    const { holes } = readFeatures(buildTwoCourses(18), { courseName: 'Unnamed course, layout 2' });
    const teeOffsets = new Set(holes.map(({ tee }) => toMetres(tee)[1]));
    assert.deepEqual([holes.length, teeOffsets.size], [18, 1]);
  });
});

describe('a file is refused when it', () => {
  const GRID_LINE = buildFeature({ golf: 'hole' }, 'LineString', [
    [325000, 673000],
    [325100, 673300],
  ]);
  const CASES = [
    ['is empty', '', /empty/],
    ['is XML', '<osm/>', /not JSON/],
    ['is raw Overpass data', '{"elements":[]}', /raw OpenStreetMap data/],
    ['is JSON null', 'null', /not a GeoJSON FeatureCollection/],
    ['has no hole lines', toGeoJson([null, buildArea({ golf: 'green' }, [0, 0], 9)]), /golf=hole/],
    ['uses a national grid', toGeoJson([GRID_LINE]), /in degrees/],
    ['exceeds 20 MB', Buffer.alloc(LIMITS.geoJsonBytes + 1), /20 MB/],
  ];
  for (const [name, content, expected] of CASES) {
    test(name, () => assert.throws(() => readCourse(Buffer.from(content)), expected));
  }
});
