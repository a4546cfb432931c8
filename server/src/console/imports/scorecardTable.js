import { getTeeValue, listTeeNames } from '../../course/scorecardRules.js';
import { listUnique, sumValues } from '../../imports/collections.js';
import { NINE_HOLES } from '../../imports/scorecard/cells.js';

function listColumns(holes, storedHoles) {
  const tees = listUnique([holes, storedHoles].flatMap(listTeeNames));
  const listTeeColumns = (field, suffix, hasTotal) =>
    tees.map((tee) => ({
      heading: `${tee}${suffix}`,
      getValue: (hole) => getTeeValue(hole[field], tee),
      hasTotal,
    }));
  const columns = [
    { heading: 'Par', getValue: (hole) => hole.par, hasTotal: true },
    { heading: 'SI', getValue: (hole) => hole.strokeIndex },
    ...listTeeColumns('lengthsByTee', '', true),
    ...listTeeColumns('parsByTee', ' par', false),
    ...listTeeColumns('strokeIndexesByTee', ' SI', false),
    { heading: 'Name', getValue: (hole) => hole.name },
  ];
  return columns.filter(({ getValue }) =>
    [...holes, ...storedHoles].some((hole) => getValue(hole) !== null),
  );
}

/**
 * Lays out `holes` as a card. A cell has its `value`, and a `previousValue` if that would be
 * replaced or removed. Columns that only `storedHoles` have are included, to show their removal.
 */
export function buildScorecardTable(holes, storedHoles) {
  const columns = listColumns(holes, storedHoles);
  function buildHoleRow(hole) {
    const storedHole = storedHoles[hole.number - 1];
    const cells = columns.map(({ getValue }) => {
      const isChanged = getValue(hole) !== getValue(storedHole);
      return { value: getValue(hole), isChanged, previousValue: isChanged && getValue(storedHole) };
    });
    return { label: hole.number, cells };
  }
  const buildTotalRow = (label, coveredHoles) => ({
    label,
    isTotal: true,
    cells: columns.map(({ getValue, hasTotal }) => ({
      value: (hasTotal && sumValues(coveredHoles.map(getValue))) || null,
    })),
  });

  const nines = [
    ['Out', holes.filter(({ number }) => number <= NINE_HOLES)],
    ['In', holes.filter(({ number }) => number > NINE_HOLES)],
  ].filter(([, nine]) => nine.length > 0);
  const rows = nines.flatMap(([label, nine]) => [
    ...nine.map(buildHoleRow),
    buildTotalRow(label, nine),
  ]);
  if (nines.length > 1) rows.push(buildTotalRow('Total', holes));
  return { headings: columns.map(({ heading }) => heading), rows };
}
