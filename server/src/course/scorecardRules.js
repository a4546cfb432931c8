import { HOLE_COUNT } from '../../../common/limits.js';

// Rules that span holes. Each find*Issues returns `{ path, message }`, with a path into `holes`.

export const getTeeKey = (teeName) => teeName.toLowerCase();

/** Tee names are user text, so a plain lookup could find `constructor` on the prototype. */
export const getTeeValue = (valuesByTee, teeName) =>
  Object.hasOwn(valuesByTee, teeName) ? valuesByTee[teeName] : null;

export const sumTeeLengths = (holes, teeName) =>
  holes.reduce((total, hole) => total + (getTeeValue(hole.lengthsByTee, teeName) ?? 0), 0);

/** The tees that `holes` give lengths for, longest first. */
export function listTeeNames(holes) {
  const names = new Set(holes.flatMap((hole) => Object.keys(hole.lengthsByTee)));
  return [...names].sort((a, b) => sumTeeLengths(holes, b) - sumTeeLengths(holes, a));
}

/** Guests see the course only when every hole can be scored. */
export const isScorecardComplete = (holes) =>
  holes.every((hole) => hole.par !== null && Object.keys(hole.lengthsByTee).length > 0);

function findDuplicateIndexIssues(holes, getStrokeIndex, fieldPath, suffix = '') {
  const strokeIndexes = holes.map(getStrokeIndex);
  return strokeIndexes.flatMap((strokeIndex, index) => {
    const firstIndex = strokeIndexes.indexOf(strokeIndex);
    if (strokeIndex === null || firstIndex === index) return [];
    const holeNumbers = `${holes[firstIndex].number} and ${holes[index].number}`;
    const message = `Holes ${holeNumbers} both have stroke index ${strokeIndex}${suffix}`;
    return [{ path: [index, ...fieldPath], message }];
  });
}

/** Stroke indexes are unique on the main card, and on each tee once its own ones are applied. */
export function findStrokeIndexIssues(holes) {
  const mainIssues = findDuplicateIndexIssues(holes, (hole) => hole.strokeIndex, ['strokeIndex']);
  if (mainIssues.length > 0) return mainIssues;
  return listTeeNames(holes).flatMap((teeName) =>
    findDuplicateIndexIssues(
      holes,
      (hole) => getTeeValue(hole.strokeIndexesByTee, teeName) ?? hole.strokeIndex,
      ['strokeIndexesByTee', teeName],
      ` from the ${teeName} tees`,
    ),
  );
}

function findDuplicateHoleIssues(holes) {
  const numbers = holes.map((hole) => hole.number);
  return numbers.flatMap((number, index) =>
    numbers.indexOf(number) === index
      ? []
      : [{ path: [index, 'number'], message: `Hole ${number} is given twice` }],
  );
}

/** Ratings are stored by `getTeeKey`, so "White" and "white" cannot be two tees. */
function findTeeSpellingIssues(holes) {
  const teeNames = listTeeNames(holes);
  return teeNames.flatMap((teeName) => {
    const firstName = teeNames.find((name) => getTeeKey(name) === getTeeKey(teeName));
    if (firstName === teeName) return [];
    const index = holes.findIndex((hole) => Object.hasOwn(hole.lengthsByTee, teeName));
    const message = `The tee "${teeName}" is spelt "${firstName}" elsewhere. Use one spelling`;
    return [{ path: [index, 'lengthsByTee'], message }];
  });
}

export function findScorecardIssues(holes) {
  const duplicateHoleIssues = findDuplicateHoleIssues(holes);
  if (duplicateHoleIssues.length > 0) return duplicateHoleIssues;
  if (holes.length !== HOLE_COUNT) {
    const message = `${HOLE_COUNT} holes are needed, and this card has ${holes.length}`;
    return [{ path: [], message }];
  }
  return [...findTeeSpellingIssues(holes), ...findStrokeIndexIssues(holes)];
}
