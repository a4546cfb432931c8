import { describeSizeLimit } from '../media/mediaFiles.js';

const MAX_QUOTE_LENGTH = 40;
const MAX_SHOWN_MESSAGES = 40;
const listFormat = new Intl.ListFormat('en-GB');

/** The file as a whole cannot be read. `message` is written for the editor. */
export class ImportError extends Error {}

/**
 * Collects messages for the editor. An error prevents publishing and a warning does not.
 * `option` is the command-line option that resolves the message, if there is one.
 */
export function createReport() {
  const errors = [];
  const warnings = [];
  return {
    errors,
    warnings,
    addError: (text, option) => errors.push({ text, option }),
    addWarning: (text, option) => warnings.push({ text, option }),
  };
}

export const createSizeError = (maxBytes) => new ImportError(describeSizeLimit(maxBytes));

export const formatList = (values) => listFormat.format(values.map(String));

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Returns "hole 4" or "holes 4, 5 and 9". */
export const formatHoles = (numbers) =>
  `${numbers.length === 1 ? 'hole' : 'holes'} ${formatList(numbers)}`;

export const quoteText = (text) =>
  text.length > MAX_QUOTE_LENGTH ? `"${text.slice(0, MAX_QUOTE_LENGTH)}…"` : `"${text}"`;

/** Replaces all but the first messages with a count of the rest. */
export function limitMessages(messages) {
  if (messages.length <= MAX_SHOWN_MESSAGES) return messages;
  const text = `There are ${messages.length - MAX_SHOWN_MESSAGES} more.`;
  return [...messages.slice(0, MAX_SHOWN_MESSAGES), { text }];
}
