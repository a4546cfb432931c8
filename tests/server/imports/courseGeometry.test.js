import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readCourse } from '../../../server/src/imports/course/readCourse.js';
import {
  buildArea,
  buildCourseFeatures,
  buildFeature,
  buildLine,
  buildRing,
  getHoleX,
  toGeoJson,
  toMetres,
} from './support/courseMaps.js';
import { joinTexts } from './support/sheets.js';

const buildFirstLine = (points) => buildLine({ golf: 'hole', ref: '1' }, points);
const listGreenPoints = ({ green }) => [green.front, green.centre, green.back].map(toMetres);

/** Reads two holes, with `features` changing or adding to hole 1, from [150, 0] to [150, 300]. */
function readFirstHole(features = {}) {
  const bytes = toGeoJson(buildCourseFeatures({ holeCount: 2, changes: { 1: features } }));
  const { holes, warnings } = readCourse(bytes);
  return { ...holes[0], nextHole: holes[1], warningText: joinTexts(warnings) };
}

describe('the tee', () => {
  test('is the start of the line', () => assert.deepEqual(toMetres(readFirstHole().tee), [150, 0]));

  test('is the end of a line drawn from the green', () => {
    const hole = readFirstHole({
      line: buildFirstLine([
        [150, 300],
        [150, 0],
      ]),
    });
    assert.deepEqual(toMetres(hole.tee), [150, 0]);
    assert.match(hole.warningText, /reversed: hole 1/);
  });
});

describe('the green', () => {
  test('has its centre at the centroid, wherever the line ends', () => {
    const hole = readFirstHole({
      line: buildFirstLine([
        [150, 0],
        [154, 308],
      ]),
    });
    assert.deepEqual(listGreenPoints(hole), [
      [150, 285],
      [150, 300],
      [150, 315],
    ]);
  });

  test("has its front and back along a dogleg's last leg", () => {
    const hole = readFirstHole({
      line: buildFirstLine([
        [0, 0],
        [0, 300],
        [150, 300],
      ]),
    });
    assert.deepEqual(listGreenPoints(hole), [
      [140, 300],
      [150, 300],
      [160, 300],
    ]);
  });

  test('is queried when the line ends far from its centroid', () => {
    const hole = readFirstHole({ green: buildArea({ golf: 'green' }, [175, 300], 40, 15) });
    assert.match(hole.warningText, /ends 27 yards from the centre of its green/);
  });

  test('is not a spare green nearby', () => {
    const hole = readFirstHole({ practice: buildArea({ golf: 'green' }, [175, 300], 10) });
    assert.deepEqual([toMetres(hole.green.centre), hole.outlines.greens.length], [[150, 300], 1]);
  });

  test('is the one that the line stops just short of', () => {
    const hole = readFirstHole({
      line: buildFirstLine([
        [150, 0],
        [150, 275],
      ]),
    });
    assert.deepEqual(toMetres(hole.green.centre), [150, 300]);
  });

  test("is estimated, and never another hole's, when the hole has none", () => {
    const hole = readFirstHole({
      green: null,
      line: buildFirstLine([
        [280, 0],
        [280, 300],
      ]),
    });
    assert.deepEqual(listGreenPoints(hole), [
      [280, 287],
      [280, 300],
      [280, 313],
    ]);
    assert.match(hole.warningText, /Hole 1 has no green of its own.*estimates/);
  });

  test('may be tagged as a tee by mistake', () => {
    const hole = readFirstHole({ green: buildArea({ golf: 'tee' }, [150, 302], 10) });
    assert.deepEqual(listGreenPoints(hole), [
      [150, 292],
      [150, 302],
      [150, 312],
    ]);
    assert.match(hole.warningText, /tagged as a tee/);
  });

  test('is not an outline tagged as a tee that is too large for a green', () => {
    const hole = readFirstHole({ green: buildArea({ golf: 'tee' }, [150, 250], 20, 70) });
    assert.deepEqual(toMetres(hole.green.centre), [150, 300]);
  });

  test('has a centre for each hole that shares it', () => {
    const features = buildCourseFeatures({
      holeCount: 2,
      changes: {
        1: { green: buildArea({ golf: 'green' }, [225, 300], 95, 20) },
        2: { green: null },
      },
    });
    const { holes, warnings } = readCourse(toGeoJson(features));
    assert.deepEqual(
      holes.map(({ green }) => toMetres(green.centre)),
      [
        [150, 300],
        [300, 300],
      ],
    );
    assert.match(joinTexts(warnings), /Hole 1 shares its green with hole 2/);
  });

  test('may be shared with the same hole of another course', () => {
    const hole = readFirstHole({
      green: buildArea({ golf: 'green' }, [125, 300], 45, 15),
      otherLine: buildFirstLine([
        [-200, 300],
        [100, 300],
      ]),
    });
    assert.deepEqual(toMetres(hole.green.centre), [150, 300]);
  });

  test('is the part of a multipolygon in which the line ends', () => {
    const parts = [[buildRing([0, 0], 10)], [buildRing([150, 304], 10)]];
    const hole = readFirstHole({ green: buildFeature({ golf: 'green' }, 'MultiPolygon', parts) });
    assert.deepEqual(toMetres(hole.green.centre), [150, 304]);
  });

  test('may be exported as a closed line', () => {
    const green = buildFeature({ golf: 'green' }, 'LineString', buildRing([150, 304], 10));
    assert.deepEqual(toMetres(readFirstHole({ green }).green.centre), [150, 304]);
  });
});

describe('hazards', () => {
  const buildBunker = (centre) => buildArea({ golf: 'bunker' }, centre, 4);
  const CROSSING = [
    [100, 120],
    [200, 120],
  ];
  const CASES = [
    ['Bunker', buildBunker([125, 200]), [125, 200]],
    ['Greenside bunker', buildBunker([168, 295]), [168, 295]],
    ['Water', buildArea({ golf: 'lateral_water_hazard' }, [195, 150], 20), [175, 150]],
    ['Stream', buildLine({ waterway: 'ditch' }, CROSSING), [150, 120]],
  ];
  for (const [name, feature, point] of CASES) {
    test(`include "${name}"`, () => {
      const { hazards } = readFirstHole({ feature });
      assert.deepEqual(
        hazards.map((hazard) => [hazard.name, toMetres(hazard)]),
        [[name, point]],
      );
    });
  }

  test('include both banks of a pond that must be carried', () => {
    const { hazards } = readFirstHole({ pond: buildArea({ natural: 'water' }, [150, 100], 30) });
    assert.deepEqual(
      hazards.map((hazard) => `${hazard.name} ${toMetres(hazard)[1]}`),
      ['Water 70', 'Water carry 130'],
    );
  });

  test('include each crossing of a winding stream', () => {
    const stream = buildLine({ waterway: 'stream' }, [...CROSSING, [200, 260], [100, 260]]);
    assert.deepEqual(
      readFirstHole({ stream }).hazards.map((hazard) => toMetres(hazard)[1]),
      [120, 260],
    );
  });

  test('stay in place when an outline crosses itself', () => {
    const bowTie = [
      [120, 195],
      [130, 205],
      [130, 195],
      [120, 205.1],
      [120, 195],
    ];
    const { hazards } = readFirstHole({ bunker: buildLine({ golf: 'bunker' }, bowTie) });
    assert.deepEqual(hazards.map(toMetres), [[125, 200]]);
  });

  test('are listed from tee to green', () => {
    const { hazards } = readFirstHole({
      far: buildBunker([130, 220]),
      near: buildBunker([130, 150]),
    });
    assert.deepEqual(hazards.map(toMetres), [
      [130, 150],
      [130, 220],
    ]);
  });

  test("leave out the next hole's bunker", () => {
    const { hazards, nextHole } = readFirstHole({ bunker: buildBunker([270, 200]) });
    assert.deepEqual([hazards.length, nextHole.hazards.length], [0, 1]);
  });

  test('leave out a stream inside a pond', () => {
    const { hazards } = readFirstHole({
      stream: buildLine({ waterway: 'stream' }, CROSSING),
      pond: buildArea({ natural: 'water' }, [150, 120], 30),
    });
    assert.deepEqual(
      hazards.map(({ name }) => name),
      ['Water', 'Water carry'],
    );
  });

  test('leave out a stream in a culvert', () => {
    const culvert = buildLine({ waterway: 'stream', tunnel: 'culvert' }, CROSSING);
    assert.deepEqual(readFirstHole({ culvert }).hazards, []);
  });
});

describe('outlines', () => {
  test("hold only the hole's own features", () => {
    const { fairways, greens, tees, lineOfPlay } = readFirstHole().outlines;
    assert.deepEqual(
      [fairways, greens, tees, lineOfPlay].map(({ length }) => length),
      [1, 1, 1, 2],
    );
  });

  test('cut a long river near the hole', () => {
    const river = buildLine({ waterway: 'river' }, [
      [-9000, 120],
      [9000, 120],
    ]);
    const [stream] = readFirstHole({ river }).outlines.streams;
    assert.deepEqual(
      stream.map(([lng, lat]) => toMetres({ lat, lng })),
      [
        [-150, 120],
        [450, 120],
      ],
    );
  });

  test('keep a finely traced course under 200 KB', () => {
    const bunkers = Array.from({ length: 18 * 6 }, (_, index) => {
      const centre = [getHoleX((index % 18) + 1) + 20, 80 + 35 * Math.floor(index / 18)];
      return buildArea({ golf: 'bunker' }, centre, 6, 9, 400);
    });
    const { holes } = readCourse(toGeoJson([...buildCourseFeatures(), ...bunkers]));
    assert.equal(holes.flatMap(({ outlines }) => outlines.bunkers).length, bunkers.length);
    assert.ok(JSON.stringify(holes).length < 200_000);
  });
});
