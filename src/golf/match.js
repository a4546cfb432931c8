import { OPPOSING_SIDE, SIDES } from './constants.js';

const LEAD_CHANGES = { A: 1, B: -1, halved: 0 };

/** A side that holed nothing has an infinite score, which loses to any other and halves with itself. */
const getBestNet = (holeScores) =>
  Math.min(...holeScores.map((holeScore) => holeScore.matchNet ?? Infinity));

/** The side that a positive (A) or negative (B) `margin` favours. */
function getFavouredSide(margin) {
  if (margin > 0) return 'A';
  return margin < 0 ? 'B' : null;
}

/** What has been entered for the hole at `index`, and the outcome if it were settled as it stands. */
function readHole({ number }, index, { cards, concededHoles }) {
  const scoresBySide = SIDES.map((side) =>
    cards.filter((card) => card.side === side).map((card) => card.holes[index]),
  );
  const [netA, netB] = scoresBySide.map(getBestNet);
  const concededBy = concededHoles[number] ?? null;
  const unscoredSides = SIDES.filter(
    (_, sideIndex) => !concededBy && !scoresBySide[sideIndex].some((score) => score.isPlayed),
  );
  const winner = concededBy ? OPPOSING_SIDE[concededBy] : getFavouredSide(netB - netA);
  return {
    number,
    concededBy,
    unscoredSides,
    isComplete: concededBy !== null || cards.every((card) => card.holes[index].isPlayed),
    provisionalOutcome: winner ?? 'halved',
  };
}

/** Each hole with its `outcome`: 'A', 'B', 'halved', or null while it is pending. */
function settleHoles(input) {
  const holes = input.holes.map((hole, index) => readHole(hole, index, input));
  const lastEnteredIndex = holes.findLastIndex((hole) => hole.unscoredSides.length < SIDES.length);
  const currentIndex = holes.findIndex((hole) => hole.number === input.currentHole);

  function isSettled(hole, index) {
    if (input.isFinished) return index <= lastEnteredIndex;
    const hasPlayMovedOn = index < Math.max(lastEnteredIndex, currentIndex);
    return hole.isComplete || (hasPlayMovedOn && hole.unscoredSides.length === 0);
  }

  return holes.map((hole, index) => ({
    number: hole.number,
    concededBy: hole.concededBy,
    unscoredSides: hole.unscoredSides,
    outcome: isSettled(hole, index) ? hole.provisionalOutcome : null,
  }));
}

function formatResult({ lead, holesPlayed, holesLeft, concededBy, hasPendingHole }) {
  if (concededBy) return 'Conceded';
  const standing = lead === 0 ? 'All square' : `${lead} up`;
  if (holesLeft === 0 || holesPlayed === 0) return standing;
  // The winner can be certain while a hole is pending, but the margin depends on that hole.
  const isMarginFinal = lead > holesLeft && !hasPendingHole;
  return isMarginFinal ? `${lead}&${holesLeft}` : `${standing} thru ${holesPlayed}`;
}

/**
 * Counts holes in playing order until the match is decided. A pending hole is one of the holes left.
 * The result's `holes` end at the deciding hole, and each carries the standing after it.
 */
export function scoreMatch(input) {
  const { matchConcession } = input;
  const holes = [];
  let leadOfA = 0;
  let holesLeft = input.holes.length;
  for (const hole of settleHoles(input).slice(0, matchConcession?.holeCount)) {
    if (Math.abs(leadOfA) > holesLeft) break;
    if (hole.outcome) {
      leadOfA += LEAD_CHANGES[hole.outcome];
      holesLeft -= 1;
    }
    holes.push({ ...hole, leader: getFavouredSide(leadOfA), lead: Math.abs(leadOfA) });
  }

  const leader = getFavouredSide(leadOfA);
  const lead = Math.abs(leadOfA);
  const holesPlayed = input.holes.length - holesLeft;
  const hasPendingHole = holes.length > holesPlayed;
  // Rule 3.2b: a concession ends the match, however its holes are settled afterwards.
  const concededBy = matchConcession?.side ?? null;
  const isDecided = concededBy !== null || lead > holesLeft || holesLeft === 0;
  const winnerOnHoles = isDecided ? leader : null;
  return {
    winner: concededBy ? OPPOSING_SIDE[concededBy] : winnerOnHoles,
    text: formatResult({ lead, holesPlayed, holesLeft, concededBy, hasPendingHole }),
    isDecided,
    hasPendingHole,
    isDormie: !isDecided && lead === holesLeft,
    concededBy,
    leader,
    lead,
    holesPlayed,
    holesLeft,
    holes,
  };
}
