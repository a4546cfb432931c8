// "Values" are a form's text by field name. A name is a dotted path into the record: hazards.0.name.
import { FIELD_TYPES } from './fieldTypes.js';

const getFieldType = (field) => FIELD_TYPES[field.type ?? 'text'];

const getPath = (record, name) => name.split('.').reduce((parent, key) => parent?.[key], record);

function setPath(record, name, value) {
  const keys = name.split('.');
  let parent = record;
  for (const [index, key] of keys.slice(0, -1).entries()) {
    parent[key] ??= /^\d+$/.test(keys[index + 1]) ? [] : {};
    parent = parent[key];
  }
  parent[keys.at(-1)] = value;
}

export const listFields = (sections) =>
  sections.flatMap(({ fields = [], rows = [] }) => [
    ...fields,
    ...rows.flatMap((row) => row.fields),
  ]);

export function formatValues(fields, record, timeZone) {
  const entries = fields.map((field) => {
    const value = getPath(record, field.name) ?? null;
    return [field.name, value === null ? '' : getFieldType(field).format(value, field, timeZone)];
  });
  return Object.fromEntries(entries);
}

/** `storedMedia` holds the uploads of this request by field type, as `{ url }` or `{ error }`. */
export function readSubmittedValues(fields, body, storedMedia) {
  const entries = fields.map(({ name, type }) => {
    if (storedMedia[type]?.url) return [name, storedMedia[type].url];
    if (body[`remove:${name}`]) return [name, ''];
    return [name, [body[name] ?? ''].flat().join('\n').replaceAll('\r\n', '\n')];
  });
  return Object.fromEntries(entries);
}

/**
 * The input for the form's schema. An unedited field keeps the exact value in `record`, since its
 * text has lost seconds, decimals, and which side of a clock change a repeated time is on.
 */
export function parseValues(fields, values, { record, storedValues }) {
  const input = {};
  for (const field of fields) {
    const text = values[field.name];
    const uneditedValue = text === storedValues[field.name] ? getPath(record, field.name) : null;
    setPath(input, field.name, uneditedValue ?? getFieldType(field).parse(text.trim(), field));
  }
  return input;
}
