import assert from 'node:assert/strict';
import { test } from 'node:test';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { centerOfMass } from '@turf/center-of-mass';
import { lineString, multiLineString, polygon } from '@turf/helpers';
import { lineIntersect } from '@turf/line-intersect';
import { pointToLineDistance } from '@turf/point-to-line-distance';
import { measureYards } from '../../../common/geometry.js';
import { buildDemoContent } from '../../../dev/demo/content.js';

const ONE_TO_EIGHTEEN = Array.from({ length: 18 }, (_, index) => index + 1);
const { club, holes, tips } = buildDemoContent(Date.parse('2027-06-12T09:00:00Z'));

const toPosition = ([lng, lat]) => ({ lat, lng });
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const sortNumbers = (numbers) => numbers.toSorted((first, second) => first - second);
const isInside = ({ lat, lng }, rings) =>
  rings.some((ring) => booleanPointInPolygon([lng, lat], polygon([ring])));
const isOnLine = ({ lat, lng }, lines) =>
  lines.some((line) => pointToLineDistance([lng, lat], lineString(line), { units: 'yards' }) < 0.5);
const measurePath = (positions) =>
  sumValues(positions.slice(1).map((position, index) => measureYards(positions[index], position)));
const countCrossings = (lines, otherLines) =>
  lineIntersect(multiLineString(lines), multiLineString(otherLines)).features.length;
const listMownRings = ({ outlines }) => [...outlines.fairways, ...outlines.tees];

test('each nine is a par 36', () => {
  const pars = holes.map((hole) => hole.par);
  assert.deepEqual([pars.slice(0, 9), pars.slice(9)].map(sumValues), [36, 36]);
});

test('the red tees are a par 74', () => {
  assert.equal(sumValues(holes.map((hole) => hole.parsByTee.red ?? hole.par)), 74);
});

for (const [teeIndex, { name }] of club.tees.entries()) {
  test(`the ${name} tees use each stroke index once`, () => {
    const indexes = holes.map((hole) => hole.strokeIndexesByTee[name] ?? hole.strokeIndex);
    assert.deepEqual(sortNumbers(indexes), ONE_TO_EIGHTEEN);
  });

  test(`the ${name} yardages match the line of play from the tee box to within a yard`, () => {
    for (const { number, lengthsByTee, outlines } of holes) {
      const teeCentre = centerOfMass(polygon([outlines.tees[teeIndex]])).geometry.coordinates;
      const yards = measurePath([teeCentre, ...outlines.lineOfPlay.slice(1)].map(toPosition));
      assert.ok(Math.abs(yards - lengthsByTee[name]) < 1, `hole ${number} measures ${yards}`);
    }
  });
}

test('the line of play runs from the tee to the green centre', () => {
  for (const { tee, green, outlines } of holes) {
    const ends = [outlines.lineOfPlay[0], outlines.lineOfPlay.at(-1)];
    assert.deepEqual(ends.map(toPosition), [tee, green.centre]);
  }
});

test('each tee is within 70 yards of the previous green', () => {
  for (const [index, hole] of holes.slice(1).entries()) {
    assert.ok(measureYards(holes[index].green.centre, hole.tee) < 70, `hole ${hole.number}`);
  }
});

test('no hole crosses another', () => {
  const listLines = (hole) => [...listMownRings(hole), hole.outlines.lineOfPlay];
  for (const hole of holes) {
    for (const other of holes.slice(hole.number)) {
      assert.equal(
        countCrossings(listLines(hole), listLines(other)),
        0,
        `holes ${hole.number} and ${other.number}`,
      );
    }
  }
});

test('no water crosses a fairway or a tee box', () => {
  for (const hole of holes) {
    const { water, streams } = hole.outlines;
    assert.equal(
      countCrossings(listMownRings(hole), [...water, ...streams]),
      0,
      `hole ${hole.number}`,
    );
  }
});

test('the front and back of each green lie on its outline', () => {
  for (const { number, green, outlines } of holes) {
    assert.ok(isOnLine(green.front, outlines.greens), `front of green ${number}`);
    assert.ok(isOnLine(green.back, outlines.greens), `back of green ${number}`);
  }
});

test('each pin is on its green', () => {
  for (const { number, pin, outlines } of holes)
    assert.ok(isInside(pin, outlines.greens), `hole ${number}`);
});

test('each hazard lies on an outline of its kind', () => {
  for (const { number, hazards, outlines } of holes) {
    const matchers = {
      Bunker: (hazard) => isInside(hazard, outlines.bunkers),
      Pool: (hazard) => isInside(hazard, outlines.water),
      Beach: (hazard) => isOnLine(hazard, outlines.water),
      Burn: (hazard) => isOnLine(hazard, outlines.streams),
    };
    for (const hazard of hazards)
      assert.ok(matchers[hazard.name](hazard), `${hazard.name} on hole ${number}`);
  }
});

test('each bunker outline has a hazard', () => {
  for (const { number, hazards, outlines } of holes) {
    const hasHazard = (ring) => hazards.some((hazard) => isInside(hazard, [ring]));
    assert.ok(outlines.bunkers.every(hasHazard), `hole ${number}`);
  }
});

test('the holes beside the sea have a Beach hazard', () => {
  const coastalHoles = holes.filter(({ hazards }) => hazards.some(({ name }) => name === 'Beach'));
  assert.deepEqual(
    coastalHoles.map((hole) => hole.number),
    [2, 3, 4, 5, 6, 7, 8, 9],
  );
});

test('each hole has one tip', () => {
  assert.deepEqual(tips.map((tip) => tip.holeNumber).filter(Boolean), ONE_TO_EIGHTEEN);
});

test("a yardage in a hole's tip is within 3 yards of a hazard's distance to the green", () => {
  const tipsWithYardage = tips.filter((tip) => tip.holeNumber && /\d+ yards/.test(tip.body));
  assert.notEqual(tipsWithYardage.length, 0);
  for (const { holeNumber, body } of tipsWithYardage) {
    const { hazards, green } = holes[holeNumber - 1];
    const expected = Number(body.match(/(\d+) yards/)[1]);
    assert.ok(
      hazards.some((hazard) => Math.abs(measureYards(hazard, green.centre) - expected) < 3),
      body,
    );
  }
});

test('the 18 holes serialise to under 150 KB', () => {
  assert.ok(JSON.stringify(holes).length < 150_000);
});
