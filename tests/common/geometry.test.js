import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distance } from '@turf/distance';
import fc from 'fast-check';
import { createLocalProjection, measureMetres, measureYards } from '../../common/geometry.js';

const PROPERTY_OPTIONS = { seed: 18, numRuns: 1000 };

// Whole microdegrees spread evenly over a range; fc.double would crowd around zero.
const arbitraryDegrees = (limit) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((microdegrees) => microdegrees / 1e6);
const anyPosition = fc.record({ lat: arbitraryDegrees(90), lng: arbitraryDegrees(180) });
const coursePosition = fc.record({ lat: arbitraryDegrees(70), lng: arbitraryDegrees(179) });
const offsetMetres = fc.integer({ min: -400, max: 400 });
const holeOffset = fc.record({ x: offsetMetres, y: offsetMetres });

function assertMatchesTurf(from, to) {
  const expectedYards = distance([from.lng, from.lat], [to.lng, to.lat], { units: 'feet' }) / 3;
  const actualYards = measureYards(from, to);
  assert.ok(Math.abs(actualYards - expectedYards) < 1, `${actualYards} is not ${expectedYards}`);
}

test('measureYards agrees with @turf/distance to a yard anywhere on Earth', () => {
  fc.assert(fc.property(anyPosition, anyPosition, assertMatchesTurf), PROPERTY_OPTIONS);
});

test('measureYards agrees with @turf/distance to a yard within one hole', () => {
  const property = fc.property(coursePosition, holeOffset, (origin, offset) =>
    assertMatchesTurf(origin, createLocalProjection(origin).toPosition(offset)),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a position is 0 yards from itself', () => {
  const position = { lat: 56.3433, lng: -2.8029 };
  assert.equal(measureYards(position, position), 0);
});

test('the local projection keeps distances within 0.1 m across one hole', () => {
  const property = fc.property(coursePosition, holeOffset, (origin, offset) => {
    const position = createLocalProjection(origin).toPosition(offset);
    assert.ok(Math.abs(measureMetres(origin, position) - Math.hypot(offset.x, offset.y)) < 0.1);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
