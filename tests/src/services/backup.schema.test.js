import { parseBackup, serialiseBackup } from '../../../src/services/backup.schema.js';
import { SMALL_SEASON } from '../../fixtures/season.js';

const [ROUND] = SMALL_SEASON;
const BACKUP_TEXT = serialiseBackup([ROUND], 0);
const editBackup = (changes) => JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...changes });

test('a backup parses to the rounds that were serialised', () => {
  expect(parseBackup(serialiseBackup(SMALL_SEASON, 0))).toEqual({ rounds: SMALL_SEASON });
});

test('a byte order mark and a trailing newline are accepted', () => {
  expect(parseBackup(`\uFEFF${BACKUP_TEXT}\r\n`)).toEqual({ rounds: [ROUND] });
});

test('a backup cut at any length is reported as truncated', () => {
  for (let length = 1; length < BACKUP_TEXT.length; length += 1) {
    expect(parseBackup(BACKUP_TEXT.slice(0, length))).toEqual({ problem: 'truncated' });
  }
});

test.each([
  ['an empty file', 'empty', ' \n'],
  ['a CSV', 'wrongKind', 'Date,Gross\n2027-06-01,92'],
  ['other JSON', 'wrongKind', '{"rounds":[]}'],
  ['JSON null', 'wrongKind', 'null'],
  ['a later backup version', 'newer', editBackup({ version: 2, rounds: {} })],
  ['a later round version', 'newer', editBackup({ rounds: [{ ...ROUND, version: 99 }] })],
  ['a backup with no round list', 'invalid', editBackup({ rounds: undefined })],
  [
    'one bad round among good',
    'invalid',
    editBackup({ rounds: [ROUND, { ...ROUND, date: '2027-02-30' }] }),
  ],
])('%s is refused as %s', (_description, problem, text) => {
  expect(parseBackup(text)).toEqual({ problem });
});
