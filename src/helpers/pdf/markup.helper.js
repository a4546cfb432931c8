const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

/** Marks `text` as markup. Never pass it anything that a user or the club has written. */
export const trustMarkup = (text) => new Markup(text);

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every interpolated value except its own results. Read `.text`. */
export const html = (strings, ...values) =>
  new Markup(strings.map((string, index) => string + renderValue(values[index])).join(''));
