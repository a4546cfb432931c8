import { DIETARY_TAGS } from '../../imports/menu/dietaryTags.js';
import { capitalise } from '../../imports/report.js';
import {
  buildFieldName,
  buildOptions,
  buildRowSelect,
  describeColumnGroups,
  describeSheetChoice,
  dropOtherSheetChoices,
} from './choices.js';

const MAX_LISTED_MARKS = 40;

const ROLE_OPTIONS = buildOptions({
  '': 'Choose…',
  section: 'Section',
  name: 'Name',
  description: 'Description',
  price: 'Price',
  tags: 'Dietary marks',
  allergens: 'Allergens it contains',
  ...Object.fromEntries(DIETARY_TAGS.map((tag) => [tag, `${capitalise(tag)}: yes or no`])),
  ignore: 'Leave out',
});

const MODE_OPTIONS = [
  { value: 'replace', label: 'The whole menu', hint: 'Items that it lacks are removed' },
  { value: 'merge', label: 'Part of the menu', hint: 'Other items stay as they are' },
];

export function readMenuOptions(submittedForm) {
  const form = dropOtherSheetChoices(submittedForm);
  return {
    sheetName: form.getText('sheetName'),
    mapping: form.getEntries('role'),
    tagMapping: form.getEntries('mark'),
    currency: submittedForm.getText('currency')?.trim(),
    mode: submittedForm.getText('mode') === 'merge' ? 'merge' : 'replace',
  };
}

const listColumnFields = ({ address, role }, title) => [
  buildRowSelect({
    name: buildFieldName('role', address),
    label: `What ${title} holds`,
    options: ROLE_OPTIONS,
    value: role ?? '',
  }),
];

function describeMarkGroup(customMarks) {
  const rows = [...customMarks].slice(0, MAX_LISTED_MARKS).map(([mark, meaning]) => {
    const options = [
      { value: mark, label: 'Show as written' },
      ...DIETARY_TAGS.map((tag) => ({ value: tag, label: capitalise(tag) })),
      { value: 'ignore', label: 'Leave out' },
    ];
    const name = buildFieldName('mark', mark);
    const field = buildRowSelect({ name, label: `What ${mark} means`, options, value: meaning });
    return { title: mark, fields: [field] };
  });
  return { heading: 'Dietary marks', note: 'Guests rely on these, so none is guessed.', rows };
}

export function describeMenuChoices(menu, { currency = '', mode }, hasStoredItems) {
  const { fields, hiddenValues } = describeSheetChoice(menu);
  if (hasStoredItems) {
    fields.push({
      name: 'mode',
      label: 'This sheet is',
      type: 'radio',
      options: MODE_OPTIONS,
      value: mode,
    });
  }
  if (menu.hasBarePrices) {
    fields.push({
      name: 'currency',
      label: 'Currency sign',
      hint: 'Put before each price that is only a number, such as £.',
      isOptional: true,
      value: currency,
    });
  }
  const groups = [
    describeMarkGroup(menu.customMarks),
    ...describeColumnGroups(menu, listColumnFields),
  ];
  return { fields, hiddenValues, groups };
}
