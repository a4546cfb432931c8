import { getScoreName } from '../golf/index.js';
import { describeProgress, formatPoints } from './roundText.helper.js';
import { formatCount, joinDetails } from './text.helper.js';

export function describeStrokesReceived(strokeCount) {
  if (strokeCount === 0) return 'No shot here';
  return `${strokeCount > 0 ? 'Gets' : 'Gives'} ${formatCount(Math.abs(strokeCount), 'shot')}`;
}

/** The caption beside a player's stroke dots. */
export const formatStrokeDotsCaption = (strokeCount) =>
  strokeCount > 0 ? formatCount(strokeCount, 'shot') : `gives ${-strokeCount}`;

/** What a screen reader announces for a score. */
export function describeStrokes({ isPlayed, isPickUp, strokes }) {
  if (!isPlayed) return 'no score';
  return isPickUp ? 'picked up' : formatCount(strokes, 'stroke');
}

/**
 * The two lines beside a stepper. Off the lowest handicap the match's net differs from the net that
 * earns points, so the hole leads with the one that decides it.
 */
export function describeHoleScore(hole, { isOffLowest }) {
  if (!hole.isPlayed) {
    return { headline: 'Tap for par', detail: describeStrokesReceived(hole.matchStrokes) };
  }
  const points = formatPoints(hole.points);
  if (hole.isPickUp) return { headline: points, detail: 'Picked up' };
  const scoreName = getScoreName(hole.strokes, hole.par);
  if (isOffLowest) return { headline: `Net ${hole.matchNet}`, detail: `${scoreName}, ${points}` };
  return { headline: points, detail: `${scoreName}, net ${hole.net}` };
}

/** "32 · net 25 · 16 pts", or an empty string before the first score. */
export function describeRunningTotals({ holesPlayed, gross, net, points }) {
  if (holesPlayed === 0) return '';
  const strokeTotals = gross === null ? ['NR'] : [String(gross), `net ${net}`];
  return joinDetails([...strokeTotals, formatPoints(points)]);
}

/** "thru 6" if the running totals omit a hole before `holeIndex`, or else null. */
export function describePartialTotals(card, holeIndex) {
  const hasGap = card.holes.slice(0, holeIndex).some((hole) => !hole.isPlayed);
  return hasGap ? describeProgress(card) : null;
}
