import {
  formatPlayingHandicap,
  HOLES_PER_NINE,
  listHoleNumbers,
  listRoundHoles,
  scoreStoredRound,
  sumBy,
} from '../golf/index.js';
import { convertYards } from './length.helper.js';
import { getGridName } from './playerNames.helper.js';
import { formatTotal, joinWords } from './roundText.helper.js';
import { capitalise } from './text.helper.js';

// The rows of the full card, for both the screen and the PDF. A row is
// `{ key, kind, label, shortLabel, cells, totals }`: `cells` by hole number, `totals` by column.

const NINES = [
  { key: 'frontNine', label: 'Out', holeNumbers: listHoleNumbers({ holeSet: 'front' }) },
  { key: 'backNine', label: 'In', holeNumbers: listHoleNumbers({ holeSet: 'back' }) },
];

const getNineKey = ({ number }) => (number <= HOLES_PER_NINE ? 'frontNine' : 'backNine');

const mapByHole = (holes, getCell) =>
  Object.fromEntries(holes.map((hole) => [hole.number, getCell(hole)]));

export const listNines = (round) =>
  NINES.filter((nine) => listHoleNumbers(round).includes(nine.holeNumbers[0]));

function sumByNine(holes, getValue, formatSum = String) {
  const [frontNine, backNine] = NINES.map(({ key }) =>
    sumBy(holes, (hole) => (getNineKey(hole) === key ? getValue(hole) : 0)),
  );
  return {
    frontNine: formatSum(frontNine),
    backNine: formatSum(backNine),
    total: formatSum(frontNine + backNine),
  };
}

export const listLengthRows = (round, unit) =>
  round.tees.map(({ name }) => {
    const holes = listRoundHoles(round, name);
    const formatYards = (yards) => (yards ? String(convertYards(yards, unit)) : '');
    return {
      key: `length-${name}`,
      kind: 'course',
      label: round.tees.length > 1 ? `${capitalise(unit)}, ${name}` : capitalise(unit),
      cells: mapByHole(holes, (hole) => formatYards(hole.yards)),
      // NaN blanks any total that would omit a hole with no published length.
      totals: sumByNine(holes, (hole) => hole.yards ?? NaN, formatYards),
    };
  });

/** One row for each distinct list of `field` values among the tees, labelled by tee if they differ. */
function listTeeRows(round, { field, label, shortLabel }) {
  const teeNamesByValues = new Map();
  for (const { name } of round.tees) {
    const values = String(listRoundHoles(round, name).map((hole) => hole[field]));
    teeNamesByValues.set(values, [...(teeNamesByValues.get(values) ?? []), name]);
  }
  const isShared = teeNamesByValues.size === 1;
  return [...teeNamesByValues.values()].map((teeNames) => {
    const holes = listRoundHoles(round, teeNames[0]);
    return {
      key: `${field}-${teeNames[0]}`,
      kind: field === 'par' ? 'par' : 'course',
      label: isShared ? label : `${label}, ${joinWords(teeNames)}`,
      shortLabel: teeNames.includes(round.tee) ? shortLabel : `${shortLabel} ${teeNames[0]}`,
      cells: mapByHole(holes, (hole) => String(hole[field])),
      totals: field === 'par' ? sumByNine(holes, (hole) => hole.par) : {},
    };
  });
}

export const listCourseRows = (round) => [
  ...listTeeRows(round, { field: 'par', label: 'Par', shortLabel: 'Par' }),
  ...listTeeRows(round, { field: 'strokeIndex', label: 'Stroke index', shortLabel: 'SI' }),
];

const formatCardTotals = (card, field) => ({
  frontNine: formatTotal(card.frontNine, field, ''),
  backNine: formatTotal(card.backNine, field, ''),
  total: formatTotal(card, field, ''),
});

/** A 'strokes' row, whose cells are hole scores, and a 'points' row for each player. */
export const listPlayerRows = (round) =>
  scoreStoredRound(round).players.flatMap((card) => [
    {
      key: `strokes-${card.id}`,
      kind: 'strokes',
      card,
      label: card.name,
      shortLabel: getGridName(round, card.id),
      cells: mapByHole(card.holes, (hole) => hole),
      totals: { ...formatCardTotals(card, 'gross'), net: formatTotal(card, 'net', '') },
    },
    {
      key: `points-${card.id}`,
      kind: 'points',
      label: `Points, off ${formatPlayingHandicap(card.playingHandicap)}`,
      shortLabel: 'Points',
      cells: mapByHole(card.holes, (hole) => String(hole.points ?? '')),
      totals: formatCardTotals(card, 'points'),
    },
  ]);

const formatStanding = ({ leader, lead }) => (leader ? `${leader}${lead}` : 'AS');

/** The standing after each hole, as "A2" or "AS". Empty outside match play. */
export function listMatchRows(round) {
  const { match } = scoreStoredRound(round);
  if (!match) return [];
  const holes = match.holes.filter((hole) => hole.outcome);
  // In playing order, so each nine ends with the standing after its last counted hole.
  const totals = Object.fromEntries(holes.map((hole) => [getNineKey(hole), formatStanding(hole)]));
  totals.total = formatStanding(match);
  if (match.winner && !match.concededBy) {
    totals[getNineKey(holes.at(-1))] = match.text;
    totals.total = match.text;
  }
  const cells = mapByHole(holes, (hole) => ({ text: formatStanding(hole), leader: hole.leader }));
  return [{ key: 'match', kind: 'match', label: 'Match', shortLabel: 'Match', cells, totals }];
}
