import { formatWallClock } from '../../club/clubTime.js';

// Six decimal places of a degree are about 10 cm.
const POSITION_DECIMALS = 6;
const NUMBER_PATTERN = /^-?\d+([.,]\d+)?$/;
const POSITION_PATTERN = /^\(?(-?\d+\.\d+)°?\s*[,;\s]\s*(-?\d+\.\d+)°?\)?$/;

// A parser returns text that it cannot read unchanged, so that the schema reports it.

function parseNumber(text) {
  if (text === '') return null;
  return NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : text;
}

export function parsePosition(text) {
  if (text === '') return null;
  const match = POSITION_PATTERN.exec(text.replaceAll('−', '-'));
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : text;
}

export const formatPosition = ({ lat, lng }) =>
  `${lat.toFixed(POSITION_DECIMALS)}, ${lng.toFixed(POSITION_DECIMALS)}`;

const TEXT = { format: (value) => String(value), parse: (text) => text };
const OPTIONAL_TEXT = { ...TEXT, parse: (text) => text || null };
const NUMBER = { ...TEXT, parse: parseNumber };
const CHOICE = {
  ...TEXT,
  parse: (text, { options }) => options.find(({ value }) => String(value) === text)?.value ?? null,
};

/** How each type of field turns a record's value into form text, and back. */
export const FIELD_TYPES = {
  text: TEXT,
  email: TEXT,
  tel: TEXT,
  textarea: TEXT,
  time: TEXT,
  integer: NUMBER,
  decimal: NUMBER,
  select: CHOICE,
  radio: CHOICE,
  image: OPTIONAL_TEXT,
  video: OPTIONAL_TEXT,
  position: { format: formatPosition, parse: parsePosition },
  datetime: {
    ...OPTIONAL_TEXT,
    format: (instant, _field, timeZone) => formatWallClock(new Date(instant), timeZone),
  },
  checkbox: { format: (isChecked) => (isChecked ? 'yes' : ''), parse: (text) => text !== '' },
  // The text has one checked value on each line, in the order of the options.
  checkboxes: {
    format: (checkedValues, { options }) =>
      options
        .map(({ value }) => value)
        .filter((value) => checkedValues.includes(value))
        .join('\n'),
    parse: (text) => text.split('\n').filter(Boolean),
  },
};
