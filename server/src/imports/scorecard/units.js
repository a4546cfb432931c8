import { listUnique } from '../collections.js';
import { listUnits, removeRatings } from './headings.js';

const LONE_M = /(?<![a-z])m(?![a-z])/gi;
const WOMENS_INITIAL = /(?<![a-z])[wl](?![a-z])/i;

const listNamedUnits = (texts) => listUnique(texts.flatMap(listUnits));
const removeLoneM = (text) => text.replace(LONE_M, '');
const listCellTexts = ({ cells }) => cells.map(({ text }) => text);

/** Whether a tee's heading shows that the card uses "M" for men: "Red (W)" or "Blue M 71.2/128". */
function usesInitialForMen(heading) {
  const hasLoneM = removeLoneM(heading) !== heading;
  return hasLoneM ? removeRatings(heading) !== heading : WOMENS_INITIAL.test(heading);
}

/** The unit that a title or a note names. There, a lone "M" is more likely to mean men. */
function inferUnitFromNotes({ columns, titles }, report) {
  const noteColumns = columns.filter(
    ({ role, samples }) => role?.field === 'number' || !samples[1],
  );
  const notes = noteColumns.flatMap((column) => [column.heading, ...listCellTexts(column)]);
  const noteUnits = listNamedUnits([...titles, ...notes].map(removeLoneM));
  if (noteUnits.length === 1 && noteUnits[0] === 'metres') {
    report.addWarning('The sheet mentions metres, so lengths were read as metres.', '--unit yards');
  }
  return noteUnits.length === 1 ? noteUnits[0] : undefined;
}

function inferUnit({ columns, titles, headings }, report) {
  const noteUnit = inferUnitFromNotes({ columns, titles }, report);
  if (noteUnit) return noteUnit;
  if (listNamedUnits(headings).includes('metres')) {
    report.addWarning(
      '"M" beside a tee was read as metres. Say so if it means men.',
      '--unit yards',
    );
    return 'metres';
  }
  report.addWarning('Lengths were read as yards. Say so if they are metres.', '--unit metres');
  return 'yards';
}

/** The editor's `unit` wins, then one that the length columns spell out, then an inferred one. */
export function chooseUnit({ columns, titles, unit }, report) {
  const lengthColumns = columns.filter(({ role }) => role?.field === 'length');
  if (lengthColumns.length === 0) return unit ?? 'yards';

  const isInitialForMen = lengthColumns.some(({ heading }) => usesInitialForMen(heading));
  const headings = lengthColumns.map(({ heading }) =>
    isInitialForMen ? removeLoneM(heading) : heading,
  );
  const cellTexts = lengthColumns.flatMap(listCellTexts);
  if (listNamedUnits([...headings, ...cellTexts]).length > 1) {
    report.addError(
      'Some lengths are in yards and some in metres. Leave one set out.',
      '--map HEADING=ignore',
    );
  }
  const [statedUnit] = listNamedUnits([...headings.map(removeLoneM), ...cellTexts]);
  return unit ?? statedUnit ?? inferUnit({ columns, titles, headings }, report);
}
