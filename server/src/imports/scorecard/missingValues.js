import { HOLE_COUNT } from '../../../../common/limits.js';
import { formatCount } from '../../formatCount.js';
import { formatHoles } from '../report.js';

const IS_MISSING_BY_NOUN = {
  par: (hole) => hole.par === null,
  'stroke index': (hole) => hole.strokeIndex === null,
  'length in yards or metres': (hole) =>
    hole.lengthsByTee && Object.keys(hole.lengthsByTee).length === 0,
};

/** Returns a sentence for each scorecard value that some of `holes` lack. */
export function describeMissingValues(holes) {
  return Object.entries(IS_MISSING_BY_NOUN).flatMap(([noun, isMissing]) => {
    const numbers = holes.filter(isMissing).map(({ number }) => number);
    if (numbers.length === 0) return [];
    const scope = numbers.length === holes.length ? 'any hole' : formatHoles(numbers);
    return `The file has no ${noun} for ${scope}.`;
  });
}

/** Returns the reasons why `holes` are not a whole scorecard. */
export function describeIncompleteCard(holes) {
  const countMessage = `${HOLE_COUNT} holes are needed to publish, and this card has ${formatCount(holes.length, 'hole')}.`;
  return [...(holes.length === HOLE_COUNT ? [] : [countMessage]), ...describeMissingValues(holes)];
}
