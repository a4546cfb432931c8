import querystring from 'node:querystring';
import { capitalise } from '../../imports/report.js';

// A preview's `choices` are `{ fields, groups, hiddenValues }`. A field is as forms/field.eta takes
// it, with its `value`. A group is `{ heading, note, rows, isCollapsed? }`, and each of its rows is
// `{ title, caption, fields, needsAnswer? }`.

const MAX_SAMPLE_LENGTH = 90;

/** Reads a submitted form. A field that was not on the form reads as undefined. */
export function createFormReader(body = {}) {
  const getList = (name) => [body[name] ?? []].flat();
  const getText = (name) => getList(name)[0];
  return {
    getList,
    getText,
    /** Returns `[key, text]` for each field named by `buildFieldName(prefix, key)` that has text. */
    getEntries: (prefix) =>
      Object.keys(body)
        .filter((name) => name.startsWith(`${prefix}:`) && getText(name))
        .map((name) => [querystring.unescape(name.slice(prefix.length + 1)), getText(name)]),
  };
}

/** `key` is escaped because a field's name is also its element id. */
export const buildFieldName = (prefix, key) => `${prefix}:${querystring.escape(key)}`;

export const buildOptions = (labelsByValue) =>
  Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));

export const buildRowSelect = (field) => ({ type: 'select', isLabelHidden: true, ...field });

/** Choices made for one worksheet do not apply to another, so changing the sheet drops them. */
export function dropOtherSheetChoices(form) {
  const sheetName = form.getText('sheetName');
  return sheetName === form.getText('shownSheetName') ? form : createFormReader({ sheetName });
}

export function describeSheetChoice({ sheetName, sheetNames }) {
  if (sheetNames.length < 2) return { fields: [], hiddenValues: {} };
  const options = sheetNames.map((name) => ({ value: name, label: name }));
  return {
    fields: [{ name: 'sheetName', label: 'Sheet', type: 'select', options, value: sheetName }],
    hiddenValues: { shownSheetName: sheetName },
  };
}

function describeColumnRow(column, listFields) {
  const title = column.heading || capitalise(column.address);
  const samples = column.samples.join(' · ').slice(0, MAX_SAMPLE_LENGTH);
  return {
    title,
    caption: `${capitalise(column.address)}: ${samples || 'empty'}`,
    fields: listFields(column, title),
    needsAnswer: !column.role,
  };
}

/** The groups in which the editor says what each column holds. */
export function describeColumnGroups({ columns, errors }, listFields) {
  const listRows = (matches) =>
    columns.filter(matches).map((column) => describeColumnRow(column, listFields));
  return [
    {
      heading: 'Other headings',
      note: 'Say what each of these holds.',
      rows: listRows(({ isRecognised, samples }) => !isRecognised && samples.length > 0),
    },
    {
      heading: 'Recognised headings',
      note: 'Change any that are wrong.',
      rows: listRows(({ isRecognised }) => isRecognised),
      isCollapsed: errors.length === 0,
    },
  ];
}
