import { METRES_PER_YARD } from '../../../../common/geometry.js';
import { listUnique } from '../collections.js';
import { createReport } from '../report.js';
import { reportUnmatchedColumns } from '../sheet/columns.js';
import { readSheet } from '../sheet/readSheet.js';
import { createHeadingTest, readLayout } from './layout.js';
import { readSeries } from './series.js';
import { chooseWomensTees, listTees, reportUnclearTees } from './tees.js';
import { chooseUnit } from './units.js';
import { isLengthText, isMainRole, parseValues, splitPairs } from './values.js';

const TEE_SUGGESTION = { role: 'tee', description: 'lengths from a tee' };

const suggestRole = ({ samples }) => (samples.every(isLengthText) ? TEE_SUGGESTION : undefined);

/** Returns the `main` values of a par or stroke index `field`, and `byTee` those that differ. */
function assignScoringValues(field, { seriesList, tees, womensTees }) {
  const candidates = seriesList.filter(({ role }) => role.field === field);
  const findValues = (matches) => candidates.find(({ role }) => matches(role))?.values;
  const womensValues = findValues(({ isWomens }) => isWomens);
  const namedTees = candidates.map(({ role }) => role.tee).filter(Boolean);
  const allTees = listUnique([...tees, ...namedTees, ...womensTees]);
  const findOwnValues = (tee) => findValues((role) => role.tee === tee);

  // A card that gives every tee its own values has no main column: the longest tee stands for it.
  const main = findValues(isMainRole) ?? allTees.map(findOwnValues).find(Boolean) ?? womensValues;
  const byTee = allTees
    .map((tee) => [tee, findOwnValues(tee) ?? (womensTees.includes(tee) && womensValues)])
    .filter(
      ([, values]) => values && [...values].some(([hole, value]) => value !== main.get(hole)),
    );
  return { main, byTee };
}

function selectHoleValues(valuesByTee, number, convert = (value) => value) {
  const entries = valuesByTee.filter(([, values]) => values?.has(number));
  return Object.fromEntries(entries.map(([tee, values]) => [tee, convert(values.get(number))]));
}

function buildHoles(card) {
  const { holeNumbers, seriesList, tees, unit } = card;
  const findValues = (field, tee) =>
    seriesList.find(({ role }) => role.field === field && role.tee === tee)?.values;
  const names = findValues('name');
  const lengths = tees.map((tee) => [tee, findValues('length', tee)]);
  const pars = assignScoringValues('par', card);
  const strokeIndexes = assignScoringValues('strokeIndex', card);
  const toYards = (length) => Math.round(unit === 'metres' ? length / METRES_PER_YARD : length);
  return holeNumbers.map((number) => ({
    number,
    ...(names?.has(number) && { name: names.get(number) }),
    par: pars.main?.get(number) ?? null,
    strokeIndex: strokeIndexes.main?.get(number) ?? null,
    lengthsByTee: selectHoleValues(lengths, number, toYards),
    parsByTee: selectHoleValues(pars.byTee, number),
    strokeIndexesByTee: selectHoleValues(strokeIndexes.byTee, number),
  }));
}

/**
 * Reads a scorecard into `holes`, with `errors`, `warnings` and the choices that were made.
 * Options: `mapping`, `unit`, `womensTees`, `sheetName`, and `publishedTees`, which serve as the
 * tees of a card that has no lengths. Throws ImportError if the file holds no card.
 */
export async function readScorecard(bytes, options = {}) {
  const { mapping = [], publishedTees = [] } = options;
  const report = createReport();
  const { rows, ...sheet } = await readSheet(
    bytes,
    { sheetName: options.sheetName, isHeading: createHeadingTest(mapping) },
    report,
  );
  const { columns, titles } = readLayout(rows, mapping);
  reportUnmatchedColumns({ columns, mapping, suggestRole }, report);

  const { holeNumbers, seriesList: textSeries } = readSeries(columns, report);
  const seriesList = splitPairs(textSeries, report).map((series) => ({
    role: series.role,
    values: parseValues(series, report),
  }));
  const cardTees = listTees(seriesList);
  const hasLengths = cardTees.length > 0;
  const tees = hasLengths ? cardTees : publishedTees;
  reportUnclearTees({ seriesList, tees }, report);
  const unit = chooseUnit({ columns, titles, unit: options.unit }, report);
  const hasWomensValues = seriesList.some(({ role }) => role.isWomens);
  const womensTees = hasWomensValues
    ? chooseWomensTees({ tees, columns, womensTees: options.womensTees }, report)
    : [];

  return {
    holes: buildHoles({ holeNumbers, seriesList, tees, womensTees, unit }),
    errors: report.errors,
    warnings: report.warnings,
    ...sheet,
    columns,
    unit,
    tees,
    womensTees,
    hasLengths,
    hasWomensValues,
  };
}
