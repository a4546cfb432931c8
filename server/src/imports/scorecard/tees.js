import { listUnique, sumValues } from '../collections.js';
import { formatList, quoteText } from '../report.js';
import { describeRole, listUnits, toTeeName } from './headings.js';
import { isScoringRole } from './values.js';

const UNNAMED_WOMENS_TEE = 'women';

const listNamedUnits = (texts) => listUnique(texts.flatMap(listUnits));

/** Returns the names of the tees that have lengths, longest first. */
export function listTees(seriesList) {
  const measureAverage = ({ values }) => sumValues([...values.values()]) / (values.size || 1);
  return seriesList
    .filter(({ role }) => role.field === 'length')
    .sort((a, b) => measureAverage(b) - measureAverage(a) || a.role.tee.localeCompare(b.role.tee))
    .map(({ role }) => role.tee);
}

/** The editor's `unit` wins, then one named in the length columns, then one named elsewhere. */
export function chooseUnit({ columns, titles, unit }, report) {
  const listTexts = ({ heading, cells }) => [heading, ...cells.map(({ text }) => text)];
  const lengthColumns = columns.filter(({ role }) => role?.field === 'length');
  if (lengthColumns.length === 0) return unit ?? 'yards';

  const columnUnits = listNamedUnits(lengthColumns.flatMap(listTexts));
  if (columnUnits.length > 1) {
    report.addError(
      'Some lengths are in yards and some in metres. Leave one set out.',
      '--map HEADING=ignore',
    );
  }
  if (unit || columnUnits.length > 0) return unit ?? columnUnits[0];

  // Outside a length column, a lone "M" is more likely to mean men than metres.
  const noteColumns = columns.filter(
    ({ role, samples }) => role?.field === 'number' || !samples[1],
  );
  const notes = [...titles, ...noteColumns.flatMap(listTexts)];
  const noteUnits = listNamedUnits(notes.map((text) => text.replace(/\bm\b/gi, '')));
  if (noteUnits.length === 1 && noteUnits[0] === 'metres') {
    report.addWarning('The sheet mentions metres, so lengths were read as metres.', '--unit yards');
    return 'metres';
  }
  if (noteUnits.length !== 1) {
    report.addWarning('Lengths were read as yards. Say so if they are metres.', '--unit metres');
  }
  return 'yards';
}

/** Returns the tees that take the women's pars and stroke indexes: by default, the shortest. */
export function chooseWomensTees({ tees, womensTees }, report) {
  if (tees.length === 0 && !womensTees) return [UNNAMED_WOMENS_TEE];
  const chosen = womensTees?.map(toTeeName) ?? tees.slice(-1);
  if (chosen.length === 0) {
    report.addWarning(
      "The women's pars or stroke indexes are left out, because no tee was chosen for them.",
      '--womens-tees NAME',
    );
  } else if (!womensTees) {
    report.addWarning(
      `The women's pars or stroke indexes go to the shortest tee, ${chosen[0]}. ` +
        'Say so if they apply to others.',
      '--womens-tees NAME,NAME',
    );
  }
  const unknownTees = chosen.filter((tee) => tees.length > 0 && !tees.includes(tee));
  for (const tee of unknownTees) {
    report.addWarning(
      `The women's values cannot go to ${quoteText(tee)}: the card's tees are ${formatList(tees)}.`,
    );
  }
  return chosen.filter((tee) => !unknownTees.includes(tee));
}

/** Reports pars and stroke indexes whose tees are unclear. */
export function reportUnclearTees({ seriesList, tees }, report) {
  const roles = seriesList.map(({ role }) => role).filter(isScoringRole);
  for (const role of roles) {
    if (role.tee && tees.length > 0 && !tees.includes(role.tee)) {
      report.addError(
        `The card has a ${describeRole(role)} but no ${role.tee} lengths. Say which tee it is for.`,
        '--map HEADING=ROLE:TEE',
      );
    }
    if (role.isWomens && roles.filter(({ field }) => field === role.field).length === 1) {
      report.addWarning(`The card has only a ${describeRole(role)}, so every tee takes it.`);
    }
  }
}
