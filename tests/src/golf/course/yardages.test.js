import { buildHoleLayout } from '../../../../src/golf/course/holeLayout.js';
import { measurePinDepth, measureYardages } from '../../../../src/golf/course/yardages.js';
import { buildHole } from '../../../fixtures/clubContent.js';
import { offsetPosition } from '../../../fixtures/holePositions.js';

const locateFromTee = (north, east) => offsetPosition(buildHole(1).tee, { north, east });
const hole = {
  ...buildHole(1),
  hazards: [
    { name: 'Back bunker', ...locateFromTee(415) },
    { name: 'Burn', ...locateFromTee(200) },
  ],
};

const measureHole = (options) =>
  measureYardages({ hole, layout: buildHoleLayout(hole), teeName: 'white', ...options });
const listHazards = (options) =>
  measureHole(options).hazards.map(({ name, yards }) => `${name} ${Math.round(yards)}`);

test('measures hazards from the tee without a fix, nearest first', () => {
  expect(listHazards({ fix: null })).toEqual(['Burn 200', 'Back bunker 415']);
});

test('measures from the chosen tee', () => {
  expect(listHazards({ teeName: 'red' })).toEqual(['Burn 150', 'Back bunker 365']);
});

test('names no tee when the hole lacks the chosen one', () => {
  expect(measureHole({ teeName: 'blue' }).originTeeName).toBeUndefined();
});

test('measures from a player on the hole', () => {
  expect(listHazards({ fix: locateFromTee(120) })).toEqual(['Burn 80', 'Back bunker 295']);
});

test('leaves out a hazard that the player has passed', () => {
  expect(listHazards({ fix: locateFromTee(210) })).toEqual(['Back bunker 205']);
});

test('leaves out fairway hazards for a player behind the green', () => {
  expect(listHazards({ fix: locateFromTee(425) })).toEqual(['Back bunker 10']);
});

test('measures from the tee for a player on another hole', () => {
  expect(listHazards({ fix: locateFromTee(200, 300) })).toEqual(['Burn 200', 'Back bunker 415']);
});

test('measures to a target and on to the centre of the green', () => {
  const { measurement } = measureHole({ fix: locateFromTee(110), target: locateFromTee(350, 30) });

  expect(measurement.toTarget).toBeCloseTo(Math.hypot(240, 30), 1);
  expect(measurement.toGreen).toBeCloseTo(50, 1);
});

test("leaves a pin's sideways offset out of its depth", () => {
  const pin = offsetPosition(hole.green.front, { north: 6, east: 8 });

  expect(measurePinDepth(pin, buildHoleLayout(hole))).toBeCloseTo(6);
});

describe('the distance from a tee to the green is its card length', () => {
  function measureFromYellowTee(mappedHole) {
    const layout = buildHoleLayout(mappedHole);
    const options = {
      hole: mappedHole,
      layout,
      teeName: 'yellow',
      target: mappedHole.green.centre,
    };
    return measureYardages(options).measurement.toTarget;
  }

  test('on a par 3 that was mapped from a forward tee', () => {
    const parThree = { ...buildHole(3), lengthsByTee: { white: 185, yellow: 160 } };

    expect(measureFromYellowTee(parThree)).toBeCloseTo(160, 1);
  });

  test('on a hole that was mapped from a back tee which the card lacks', () => {
    expect(measureFromYellowTee({ ...hole, lengthsByTee: { yellow: 340 } })).toBeCloseTo(340, 1);
  });
});
