import { HOLE_COUNT } from '../../common/limits.js';
import { FORMAT_NAMES, HOLE_SETS } from '../golf/index.js';
import { roundToTenth } from '../golf/season/index.js';
import { formatPoints, formatRoundDate, formatStrokeTotal } from './roundText.helper.js';
import { capitalise, formatCount, joinDetails } from './text.helper.js';

export const NO_FIGURE = '—';

export const formatCardDate = (card, pattern) => formatRoundDate(card.round.date, pattern);

export const formatAverage = (value) => roundToTenth(value).toFixed(1);

/** "+1.2", "−0.3" or "Level". */
export function formatAverageToPar(value) {
  const roundedValue = roundToTenth(value);
  if (roundedValue === 0) return 'Level';
  return `${roundedValue > 0 ? '+' : '−'}${Math.abs(roundedValue).toFixed(1)}`;
}

/** "1.2 over par", "3 under par" or "level par". */
export function describeToPar(value) {
  const roundedValue = roundToTenth(value);
  if (roundedValue === 0) return 'level par';
  return `${Math.abs(roundedValue)} ${roundedValue > 0 ? 'over' : 'under'} par`;
}

/** A whole percentage. A count above zero never reads "0%". */
export function formatShare(count, total) {
  const percent = Math.round((100 * count) / total);
  return count > 0 && percent === 0 ? '<1%' : `${percent}%`;
}

/** "from 6 rounds". */
export const formatSampleSize = ({ roundCount }) => `from ${formatCount(roundCount, 'round')}`;

export function formatMatchOutcome({ outcome, margin }) {
  if (!outcome) return 'Undecided';
  if (!margin) return capitalise(outcome);
  return outcome === 'won' ? `Won ${margin}` : `Lost ${margin.replace('up', 'down')}`;
}

function formatHolesPlayed({ round, owner, holes }) {
  if (holes.length === HOLE_COUNT) return null;
  return owner.isComplete ? HOLE_SETS[round.holeSet].name : formatCount(holes.length, 'hole');
}

function formatCardDetail(card) {
  const { owner, holes, totals } = card;
  if (!owner) return 'You marked the card';
  if (holes.length === 0) return 'No scores of yours';
  const net = totals.net === null ? null : `Net ${totals.net}`;
  const leadingPart = formatHolesPlayed(card) ?? `${capitalise(owner.tee)} tees`;
  return joinDetails([leadingPart, net]);
}

/** The texts of a round's row. `points` is null when the owner has no score. */
export function describeCard(card) {
  const { round, match, holes, totals } = card;
  const formatName = FORMAT_NAMES[round.format];
  const hasScores = holes.length > 0;
  return {
    title: match ? `${formatName} · ${formatMatchOutcome(match)}` : formatName,
    detail: formatCardDetail(card),
    gross: hasScores ? formatStrokeTotal(totals.gross) : NO_FIGURE,
    points: hasScores ? formatPoints(totals.points) : null,
  };
}

/** "84 gross · 38 points". */
export function formatTotals({ gross, points }) {
  const grossText = gross === null ? 'No return' : `${gross} gross`;
  return `${grossText} · ${formatCount(points, 'point')}`;
}
