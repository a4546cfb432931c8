import { sumValues } from '../collections.js';
import { formatList, quoteText } from '../report.js';
import { describeRole, mentionsMen, mentionsWomen, toTeeName } from './headings.js';
import { isScoringRole } from './values.js';

const UNNAMED_WOMENS_TEE = 'women';

/** Returns the names of the tees that have lengths, longest first. */
export function listTees(seriesList) {
  const measureAverage = ({ values }) => sumValues([...values.values()]) / (values.size || 1);
  return seriesList
    .filter(({ role }) => role.field === 'length')
    .sort((a, b) => measureAverage(b) - measureAverage(a) || a.role.tee.localeCompare(b.role.tee))
    .map(({ role }) => role.tee);
}

/** The tees that the card heads as women's, else the shortest. Always adds a warning. */
function inferWomensTees({ tees, columns }, report) {
  const isWomensColumn = ({ role, heading }) =>
    role?.field === 'length' && mentionsWomen(heading) && !mentionsMen(heading);
  const labelledTees = tees.filter((tee) =>
    columns.some((column) => isWomensColumn(column) && column.role.tee === tee),
  );
  // On the only tee, the women's values would replace the main ones for every player.
  if (labelledTees.length === 0 && tees.length < 2) {
    report.addWarning(
      "The women's pars or stroke indexes have no tee of their own, so they will not be published.",
      '--womens-tees NAME',
    );
    return [UNNAMED_WOMENS_TEE];
  }
  const teeText =
    labelledTees.length > 0
      ? `the ${formatList(labelledTees)} tees`
      : `the shortest tee, ${tees.at(-1)}`;
  report.addWarning(
    `The women's pars or stroke indexes go to ${teeText}. Say so if they apply to others.`,
    '--womens-tees NAME,NAME',
  );
  return labelledTees.length > 0 ? labelledTees : tees.slice(-1);
}

/** Returns the tees that take the women's pars and stroke indexes. `womensTees` is the editor's choice. */
export function chooseWomensTees({ tees, columns, womensTees }, report) {
  if (!womensTees) return inferWomensTees({ tees, columns }, report);
  const chosen = womensTees.map(toTeeName);
  if (chosen.length === 0) {
    report.addWarning(
      "The women's pars or stroke indexes are left out, because no tee was chosen for them.",
      '--womens-tees NAME',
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
