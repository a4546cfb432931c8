import dayjs from 'dayjs';
import {
  formatHandicapIndex,
  formatPlayingHandicap,
  getAllowancePercent,
  HOLE_SETS,
} from '../golf/index.js';
import { capitalise } from './text.helper.js';

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/** "1st" to "18th". */
export const formatHoleOrdinal = (number) => `${number}${ORDINAL_SUFFIXES[number] ?? 'th'}`;

export const formatHoleRange = ({ firstHole, lastHole }) =>
  firstHole === lastHole ? `hole ${firstHole}` : `holes ${firstHole}–${lastHole}`;

/** "Ann", "Ann & Ben", "Ann, Ben & Cara". */
export const joinWords = (words, conjunction = '&') =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(` ${conjunction} `);

/** A gross or net total, where null is a no return. */
export const formatStrokeTotal = (total) => (total === null ? 'NR' : String(total));

/** The 'gross', 'net' or 'points' `field` of `totals`, or `emptyText` before any hole is played. */
export const formatTotal = (totals, field, emptyText = '–') =>
  totals.holesPlayed === 0 ? emptyText : formatStrokeTotal(totals[field]);

/** "thru 3", with a no-break space, or null for a card that is empty or complete. */
export const describeProgress = ({ holesPlayed, isComplete }) =>
  holesPlayed === 0 || isComplete ? null : `thru\u00a0${holesPlayed}`;

export const formatPoints = (points) => `${points} ${points === 1 ? 'pt' : 'pts'}`;

export const formatRoundDate = (date, pattern) => dayjs(date).format(pattern);

/** "Yellow tees", "Yellow & red tees". */
export const describeTees = (round) =>
  capitalise(`${joinWords(round.tees.map((tee) => tee.name))} tees`);

/** "18 holes", "Back nine from the 14th". */
export function describeHoles({ holeSet, startHole }) {
  const { name, firstHole } = HOLE_SETS[holeSet];
  return startHole === firstHole ? name : `${name} from the ${formatHoleOrdinal(startHole)}`;
}

export const describeIndex = ({ handicapIndex }) =>
  handicapIndex === null ? 'No index' : `Index ${formatHandicapIndex(handicapIndex)}`;

/** "Plays off 22, with 2 for a higher par". */
export function describePlayingHandicap({ playingHandicap, parAdjustment }) {
  const text = `Plays off ${formatPlayingHandicap(playingHandicap)}`;
  return parAdjustment > 0 ? `${text}, with ${parAdjustment} for a higher par` : text;
}

/** One sentence for each handicap option that `round` uses. */
export function describeOptions({ format, options, players }) {
  const allowance = getAllowancePercent(format, players.length);
  return [
    options.isCourseRated && `Course-rated handicaps at ${allowance}%.`,
    options.isOffLowest &&
      'The match is off the lowest handicap; net totals and points are off full handicaps.',
  ].filter(Boolean);
}
