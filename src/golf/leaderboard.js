import { sumPar } from './arithmetic.js';
import { sumHoles } from './playerCard.js';

const COUNTBACK_HOLE_COUNTS = [9, 6, 3, 1];

/** Holes 10–18, 13–18, 16–18 and 18, whichever hole was played first; a nine uses its last 6, 3, 1. */
function listCountbackRanges(holes) {
  const lastHole = Math.max(...holes.map((hole) => hole.number));
  return COUNTBACK_HOLE_COUNTS.filter((holeCount) => holeCount < holes.length).map((holeCount) => ({
    firstHole: lastHole - holeCount + 1,
    lastHole,
  }));
}

/** Lower is better. A stroke-play value is multiplied by `handicapHoleCount` to stay an integer. */
function getCountbackValue(card, { firstHole }, { format, handicapHoleCount }) {
  const holes = card.holes.filter((hole) => hole.number >= firstHole);
  const { gross, points } = sumHoles(holes);
  if (format !== 'stroke') return -points;
  return gross * handicapHoleCount - card.playingHandicap * holes.length;
}

/** Negative when `card` is ahead of `other` before any countback. */
function compareTotals(card, other, { format, holes, isFinished }) {
  if (format !== 'stroke') return other.points - card.points;
  // A card left short cannot win on a total that omits holes.
  if (isFinished && card.holesPlayed !== other.holesPlayed) {
    return other.holesPlayed - card.holesPlayed;
  }
  const getNetToPar = ({ net, holes: holeScores }) =>
    net - sumPar(holes.filter((_, index) => holeScores[index].isPlayed));
  return getNetToPar(card) - getNetToPar(other);
}

/**
 * Whether the holes from `firstHole` on were played. Stroke play needs them on every card level with
 * `card`; in Stableford a player's blank on a hole that the group played is 0 points.
 */
function canCountBack(card, { firstHole }, input) {
  const { format, holes, cards } = input;
  if (format === 'match') return false;
  const levelCards = cards.filter((other) => compareTotals(card, other, input) === 0);
  return holes.every(({ number }, index) => {
    if (number < firstHole) return true;
    const hasScore = (anyCard) => anyCard.holes[index].isPlayed;
    return format === 'stroke' ? levelCards.every(hasScore) : cards.some(hasScore);
  });
}

function compareCards(card, other, input) {
  const order = compareTotals(card, other, input);
  if (order !== 0) return { order, countback: null };
  for (const range of listCountbackRanges(input.holes)) {
    if (!canCountBack(card, range, input)) break;
    const difference =
      getCountbackValue(card, range, input) - getCountbackValue(other, range, input);
    if (difference !== 0) return { order: difference, countback: range };
  }
  return { order: 0, countback: null };
}

/**
 * `[{ playerId, position, isTied, countback }]`, best first. `countback` is the range of holes that
 * put the player ahead of the next one. An empty card, or an NR in stroke play, has no position.
 */
export function rankCards(input) {
  const isRanked = (card) =>
    card.holesPlayed > 0 && (input.format !== 'stroke' || card.net !== null);
  const getOrder = (card, other) => compareCards(card, other, input).order;
  const rankedCards = input.cards.filter(isRanked).sort(getOrder);

  const rankedRows = rankedCards.map((card, index) => {
    const orders = rankedCards
      .filter((other) => other !== card)
      .map((other) => getOrder(other, card));
    const nextCard = rankedCards[index + 1];
    return {
      playerId: card.id,
      position: 1 + orders.filter((order) => order < 0).length,
      isTied: orders.includes(0),
      countback: nextCard ? compareCards(card, nextCard, input).countback : null,
    };
  });
  const unrankedRows = input.cards
    .filter((card) => !isRanked(card))
    .map((card) => ({ playerId: card.id, position: null, isTied: false, countback: null }));
  return [...rankedRows, ...unrankedRows];
}
