import { getDistanceStatus, getTodaysPin } from '../../../../src/golf/course/distances.js';
import { buildHole } from '../../../fixtures/clubContent.js';
import { offsetPosition } from '../../../fixtures/holePositions.js';

const hole = buildHole(1);

test.each([
  [1000, 3, 'live'],
  [1001, 3, 'offCourse'],
  [150, null, 'live'],
  [150, 27, 'live'],
  [150, 28, 'weakSignal'],
  [1200, 500, 'weakSignal'],
  [5000, 500, 'offCourse'],
])('a fix %i yards out and accurate to %s m is %s', (yards, accuracyMetres, expectedStatus) => {
  const fix = { ...offsetPosition(hole.green.centre, { north: -yards }), accuracyMetres };

  expect(getDistanceStatus(hole, { access: 'precise', fix })).toBe(expectedStatus);
});

test('a fix is not live once access is withdrawn', () => {
  expect(getDistanceStatus(hole, { access: 'denied', fix: hole.tee })).toBe('denied');
});

test("a pin lasts until the club's midnight", () => {
  const pin = { ...hole.green.centre, expiresAt: '2027-06-13T00:00:00+01:00' };

  expect(getTodaysPin({ pin }, Date.parse('2027-06-12T22:59:59Z'))).toBe(pin);
  expect(getTodaysPin({ pin }, Date.parse('2027-06-12T23:00:00Z'))).toBeNull();
});
