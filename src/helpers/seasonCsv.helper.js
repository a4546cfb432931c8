import Papa from 'papaparse';
import { FORMAT_NAMES, listHoleNumbers, scoreStoredRound } from '../golf/index.js';
import { describeMatch } from '../golf/season/index.js';
import { formatMatchOutcome } from './seasonText.helper.js';

const HOLE_NUMBERS = listHoleNumbers({ holeSet: 'all' });

// Without a byte order mark, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses leading spaces and any value that contains a line break.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

function getStrokesCell(player, holeNumber) {
  const hole = player.holes.find(({ number }) => number === holeNumber);
  return hole?.isPlayed ? (hole.strokes ?? 'NR') : null;
}

// Totals stay numbers: a negative net written as a string would be escaped as a formula.
const getTotalCell = (totals, measure) =>
  totals.holesPlayed > 0 ? (totals[measure] ?? 'NR') : null;

function listPlayerRows(round) {
  const result = scoreStoredRound(round);
  return result.players.map((player) => ({
    Date: round.date,
    Format: FORMAT_NAMES[round.format],
    Player: player.name,
    You: player.isOwner ? 'Yes' : 'No',
    Tee: player.tee,
    'Handicap index': player.handicapIndex,
    'Playing handicap': player.playingHandicap,
    'Holes played': player.holesPlayed,
    Gross: getTotalCell(player, 'gross'),
    Net: getTotalCell(player, 'net'),
    Points: getTotalCell(player, 'points'),
    Match: result.match && formatMatchOutcome(describeMatch(result, player)),
    Out: getTotalCell(player.frontNine, 'gross'),
    In: getTotalCell(player.backNine, 'gross'),
    ...Object.fromEntries(
      HOLE_NUMBERS.map((number) => [`Hole ${number}`, getStrokesCell(player, number)]),
    ),
  }));
}

/** One row for each player of each of `rounds`, which are numbered in the order given. */
export function buildSeasonCsv(rounds) {
  const rows = rounds.flatMap((round, index) =>
    listPlayerRows(round).map((row) => ({ Round: index + 1, ...row })),
  );
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
