import { findDefaultTeeName } from '../../../../src/golf/course/courseCard.js';

test.each([
  [['black', 'blue', 'white', 'Yellow', 'red'], 'Yellow'],
  [['blue', 'white', 'red'], 'white'],
  [['white', 'red'], 'white'],
  [['white'], 'white'],
  [[], undefined],
])('the default of the tees %j is %s', (teeNames, expectedName) => {
  expect(findDefaultTeeName(teeNames)).toBe(expectedName);
});
