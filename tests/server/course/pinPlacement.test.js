import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalProjection, measureYards } from '../../../common/geometry.js';
import { locatePin, measurePin } from '../../../server/src/course/pinPlacement.js';

const front = { lat: 55.5, lng: -1.6 };
const { toPosition } = createLocalProjection(front);

function buildGreen(bearingDegrees) {
  const bearing = (bearingDegrees * Math.PI) / 180;
  return { front, back: toPosition({ x: 30 * Math.sin(bearing), y: 30 * Math.cos(bearing) }) };
}

test('a pin 12 on and 5 right is 13 yards from the front', () => {
  const pin = locatePin(buildGreen(37), { yardsOn: 12, yardsRight: 5 });
  assert.equal(measureYards(front, pin).toFixed(1), '13.0');
});

test('right is south on a hole that plays east', () => {
  assert.ok(locatePin(buildGreen(90), { yardsOn: 12, yardsRight: 5 }).lat < front.lat);
});

test('measurePin inverts locatePin on any bearing', () => {
  const placement = { yardsOn: 21, yardsRight: -7 };
  for (let bearingDegrees = 0; bearingDegrees < 360; bearingDegrees += 15) {
    const green = buildGreen(bearingDegrees);
    assert.deepEqual(measurePin(green, locatePin(green, placement)), placement);
  }
});
