import { FORMAT_NAMES, OPPOSING_SIDE, scoreStoredRound, SIDES } from '../golf/index.js';
import { hasAnyScore, listLeaders, listRankedCards } from './roundStanding.helper.js';
import { formatPlayerNames, formatSideName, getShortName } from './playerNames.helper.js';
import {
  describeOptions,
  formatHoleOrdinal,
  formatHoleRange,
  joinWords,
} from './roundText.helper.js';
import { formatCount } from './text.helper.js';

function describeMatchResult(round, match) {
  const bothSides = SIDES.map((side) => formatSideName(round, side)).join(' v ');
  if (!match.isDecided) {
    const leaderPrefix = match.leader ? `${formatSideName(round, match.leader)} ` : '';
    const detail = `${bothSides}, with no winner`;
    return { eyebrow: 'Match not finished', title: `${leaderPrefix}${match.text}`, detail };
  }
  if (!match.winner) return { eyebrow: 'Match halved', title: match.text, detail: bothSides };

  const loserName = formatSideName(round, OPPOSING_SIDE[match.winner]);
  const winner = {
    eyebrow: round.players.length > 2 ? 'Match play winners' : 'Match play winner',
    title: formatSideName(round, match.winner),
  };
  if (match.concededBy) return { ...winner, detail: `${loserName} conceded the match` };
  const detail = `beat ${loserName} on the ${formatHoleOrdinal(match.holes.at(-1).number)}`;
  return { ...winner, detail, figure: match.text };
}

function describeGross({ gross, toPar, holesPlayed, isComplete }) {
  if (gross === null) return `${formatCount(holesPlayed, 'hole')} played`;
  const distance = `${Math.abs(toPar)} ${toPar > 0 ? 'over' : 'under'}`;
  const text = `${gross} gross, ${toPar === 0 ? 'level' : distance} par`;
  return isComplete ? text : `${text} thru ${holesPlayed}`;
}

function describeMargin(round) {
  const [winner, runnerUp] = listRankedCards(round);
  if (!runnerUp?.position) return describeGross(winner);
  const beaten = `beat ${getShortName(round, runnerUp.id)}`;
  if (winner.countback) return `${beaten} on countback`;
  if (round.format === 'stableford') {
    return `${beaten} by ${formatCount(winner.points - runnerUp.points, 'point')}`;
  }
  const hasSameHoles = winner.holes.every(
    (hole, index) => hole.isPlayed === runnerUp.holes[index].isPlayed,
  );
  if (!hasSameHoles) return describeGross(winner);
  return `${beaten} by ${formatCount(runnerUp.net - winner.net, 'shot')}`;
}

/** The finished round in words: `{ eyebrow, title, detail }`, and `figure` and `unit` if any. */
export function describeResult(round) {
  const { match } = scoreStoredRound(round);
  const formatName = FORMAT_NAMES[round.format];
  if (match?.isDecided || match?.holesPlayed > 0) return describeMatchResult(round, match);
  if (!hasAnyScore(round)) {
    return { eyebrow: formatName, title: 'No scores', detail: 'Reopen the round to enter them' };
  }
  const leaders = listLeaders(round);
  if (leaders.length === 0) {
    return { eyebrow: formatName, title: 'No return', detail: 'A pick-up leaves no total' };
  }

  const [leader] = leaders;
  const score =
    round.format === 'stroke'
      ? { figure: String(leader.net), unit: 'net' }
      : { figure: String(leader.points), unit: leader.points === 1 ? 'point' : 'points' };
  if (leaders.length > 1) {
    const leaderIds = leaders.map(({ id }) => id);
    const title = formatPlayerNames(round, leaderIds);
    return { eyebrow: `${formatName} tie`, title, detail: 'share first place', ...score };
  }
  const eyebrow = round.players.length > 1 ? `${formatName} winner` : formatName;
  return { eyebrow, title: leader.name, detail: describeMargin(round), ...score };
}

function describeCountbacks(round) {
  const cards = listRankedCards(round);
  return cards.flatMap((card, index) => {
    if (!card.countback) return [];
    const [name, otherName] = [card, cards[index + 1]].map(({ id }) => getShortName(round, id));
    return `${name} is ahead of ${otherName} on countback over ${formatHoleRange(card.countback)}.`;
  });
}

/** "the 7th", "the 7th and 9th", "3 holes". */
function summariseHoles(holes) {
  if (holes.length > 2) return `${holes.length} holes`;
  const ordinals = holes.map((hole) => formatHoleOrdinal(hole.number));
  return `the ${joinWords(ordinals, 'and')}`;
}

/** Accounts for the match holes whose outcome does not follow from the scores on the card. */
function describeConcededHoles(round) {
  const matchHoles = scoreStoredRound(round).match?.holes ?? [];
  return [...SIDES, 'both'].flatMap((side) => {
    const holes = matchHoles.filter((hole) => hole.concededBy === side);
    if (holes.length === 0) return [];
    if (side === 'both') return `A half was agreed on ${summariseHoles(holes)}.`;
    return `${formatSideName(round, side)} conceded ${summariseHoles(holes)}.`;
  });
}

function describeNoReturns(round) {
  const pickUps = scoreStoredRound(round).players.flatMap((card) => {
    const holes = card.holes.filter((hole) => hole.isPickUp);
    if (holes.length === 0) return [];
    return `${getShortName(round, card.id)} picked up on ${summariseHoles(holes)}`;
  });
  return pickUps.length > 0 ? [`NR is no return: ${pickUps.join('; ')}.`] : [];
}

/** Sentences that explain the result: countbacks, conceded holes, no returns and handicap options. */
export const listResultNotes = (round) => [
  ...describeCountbacks(round),
  ...describeConcededHoles(round),
  ...describeNoReturns(round),
  ...describeOptions(round),
];
