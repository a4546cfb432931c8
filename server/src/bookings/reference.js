import { randomInt } from 'node:crypto';

// No look-alikes (0/O/Q, 1/I/L, 2/Z, 5/S, 6/G, 8/B, U/V), and no vowels to spell a word with.
const ALPHABET = '3479CDFHJKMNPRTWXY';
const GROUP_LENGTH = 4;

const createGroup = () =>
  Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** A random booking reference, such as 7K4M-9XC3. */
export const createReference = () => `${createGroup()}-${createGroup()}`;
