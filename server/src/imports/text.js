import { ImportError } from './report.js';

/** Decodes UTF-8 and drops a byte-order mark. `remedy` ends the message for any other bytes. */
export function decodeText(bytes, remedy) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(`The file is not UTF-8 text. ${remedy}`);
  }
}

/** Composes accents and collapses white space and control characters to single spaces. */
export const cleanText = (text) =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Returns lower-case words without accents or punctuation: "Men's S.I." gives mens, si. */
export const splitWords = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’.]/gu, '')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** A comparison key that ignores case, accents, spacing and punctuation. */
export const toKey = (text) => splitWords(text).join('');
