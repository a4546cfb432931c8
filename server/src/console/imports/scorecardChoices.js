import { capitalise } from '../../imports/report.js';
import { formatRole } from '../../imports/scorecard/headings.js';
import {
  buildFieldName,
  buildOptions,
  buildRowSelect,
  describeColumnGroups,
  describeSheetChoice,
  dropOtherSheetChoices,
} from './choices.js';

// A value that ends in a colon takes the name of a tee. imports.css relies on that too.
const ROLE_OPTIONS = buildOptions({
  '': 'Choose…',
  hole: 'Hole number',
  name: 'Hole name',
  'tee:': 'Lengths from a tee',
  par: 'Par',
  'stroke-index': 'Stroke index',
  'womens-par': "Women's par",
  'womens-stroke-index': "Women's stroke index",
  'par:': "One tee's par",
  'stroke-index:': "One tee's stroke index",
  ignore: 'Leave out',
});

/**
 * Undefined until the editor changes the inferred tees, so that the inference follows the other
 * choices and its warning stays on the page.
 */
function readWomensTees(form) {
  if (!form.getText('hasWomensTees')) return undefined;
  const tees = form.getList('womensTees');
  return JSON.stringify(tees) === form.getText('inferredWomensTees') ? undefined : tees;
}

export function readScorecardOptions(submittedForm) {
  const form = dropOtherSheetChoices(submittedForm);
  const getTeeName = (address) => form.getText(buildFieldName('tee', address)) ?? '';
  return {
    sheetName: form.getText('sheetName'),
    unit: form.getText('unit'),
    womensTees: readWomensTees(form),
    mapping: form
      .getEntries('role')
      .map(([address, role]) => [address, role.endsWith(':') ? role + getTeeName(address) : role]),
  };
}

const listColumnFields = ({ address, role }, title) => [
  buildRowSelect({
    name: buildFieldName('role', address),
    label: `What ${title} holds`,
    options: ROLE_OPTIONS,
    value: role ? formatRole(role).replace(/:.*/, ':') : '',
  }),
  {
    name: buildFieldName('tee', address),
    label: `Tee for ${title}`,
    isLabelHidden: true,
    placeholder: 'Name of the tee',
    value: role?.tee ?? '',
  },
];

export function describeScorecardChoices(card, options) {
  const { fields, hiddenValues } = describeSheetChoice(card);
  if (card.hasLengths) {
    fields.push({
      name: 'unit',
      label: 'Lengths in the sheet are in',
      type: 'radio',
      options: buildOptions({ yards: 'Yards', metres: 'Metres' }),
      value: card.unit,
    });
  }
  if (card.hasWomensValues && card.tees.length > 0) {
    // Unticked checkboxes send nothing, which would otherwise mean that they were not shown.
    hiddenValues.hasWomensTees = 'yes';
    const checkedTees = card.tees.filter((tee) => card.womensTees.includes(tee));
    if (!options.womensTees) hiddenValues.inferredWomensTees = JSON.stringify(checkedTees);
    fields.push({
      name: 'womensTees',
      label: "Women's pars and indexes apply to",
      type: 'checkboxes',
      options: card.tees.map((tee) => ({ value: tee, label: capitalise(tee) })),
      value: checkedTees.join('\n'),
    });
  }
  return { fields, hiddenValues, groups: describeColumnGroups(card, listColumnFields) };
}
