import { listHoles, saveHoleCard, saveHoleDetails } from '../../course/course.queries.js';
import { holeDetailsSchema, scorecardSchema } from '../../course/course.schema.js';
import { getTeeKey, listTeeNames } from '../../course/scorecardRules.js';
import { formatList } from '../../imports/report.js';
import { describeIncompleteCard } from '../../imports/scorecard/missingValues.js';
import { readScorecard } from '../../imports/scorecard/readScorecard.js';
import { COURSE_LINK } from '../course/courseLink.js';
import { describeScorecardChoices, readScorecardOptions } from './scorecardChoices.js';
import { buildScorecardTable } from './scorecardTable.js';

/** Lays the card over the stored holes. Pars, indexes or lengths that it lacks stay as they are. */
function mergeCard(card, storedHoles) {
  const storedNames = new Map(listTeeNames(storedHoles).map((name) => [getTeeKey(name), name]));
  const keepCurrentTees = (valuesByTee) =>
    Object.fromEntries(
      Object.entries(valuesByTee)
        .filter(([tee]) => card.tees.includes(getTeeKey(tee)))
        .map(([tee, value]) => [storedNames.get(tee) ?? tee, value]),
    );
  return card.holes.map((hole) => {
    const stored = storedHoles[hole.number - 1];
    const parSource = hole.par === null ? stored : hole;
    const indexSource = hole.strokeIndex === null ? stored : hole;
    return {
      ...stored,
      name: hole.name ?? stored.name,
      par: parSource.par,
      parsByTee: keepCurrentTees(parSource.parsByTee),
      strokeIndex: indexSource.strokeIndex,
      strokeIndexesByTee: keepCurrentTees(indexSource.strokeIndexesByTee),
      lengthsByTee: keepCurrentTees((card.hasLengths ? hole : stored).lengthsByTee),
    };
  });
}

function validateHoles(holes) {
  const gaps = describeIncompleteCard(holes);
  if (gaps.length > 0) return { errors: gaps.map((text) => ({ text })) };
  const cards = scorecardSchema.safeParse(holes);
  const details = holeDetailsSchema.array().safeParse(holes);
  const errors = [cards, details]
    .flatMap(({ error }) => error?.issues ?? [])
    .map(({ path, message }) => ({ text: `Hole ${holes[path[0]].number}: ${message}.` }));
  return { errors, changes: { cards: cards.data, details: details.data } };
}

function listStats(holes, storedHoles, table) {
  const [tees, storedTees] = [holes, storedHoles].map(listTeeNames);
  const describeTees = (label, names) => ({
    label,
    value: names.length,
    detail: formatList(names),
  });
  const changedRows = table.rows.filter(({ cells }) => cells.some(({ isChanged }) => isChanged));
  return [
    { label: 'Holes read', value: holes.length },
    { label: 'Holes new or changed', value: changedRows.length },
    describeTees(
      'Tees added',
      tees.filter((tee) => !storedTees.includes(tee)),
    ),
    describeTees(
      'Tees removed',
      storedTees.filter((tee) => !tees.includes(tee)),
    ),
  ];
}

export const scorecardImporter = {
  kind: 'scorecard',
  inputName: 'spreadsheet',
  load: (db) => listHoles(db),

  describePage: () => ({
    title: 'Import the scorecard',
    backLink: COURSE_LINK,
    publishLabel: 'Publish scorecard',
  }),

  async preview(bytes, form, storedHoles) {
    const publishedTees = listTeeNames(storedHoles).map(getTeeKey);
    const options = readScorecardOptions(form);
    const card = await readScorecard(bytes, { ...options, publishedTees });
    const holes = mergeCard(card, storedHoles);
    const table = buildScorecardTable(holes, storedHoles);
    return {
      ...(card.errors.length > 0 ? { errors: card.errors } : validateHoles(holes)),
      warnings: card.warnings,
      choices: describeScorecardChoices(card, options),
      stats: holes.length > 0 ? listStats(holes, storedHoles, table) : [],
      table,
    };
  },

  async publish(tx, { cards, details }) {
    for (const card of cards) await saveHoleCard(tx, card);
    for (const holeDetails of details) await saveHoleDetails(tx, holeDetails);
    return 'The scorecard is published';
  },
};
