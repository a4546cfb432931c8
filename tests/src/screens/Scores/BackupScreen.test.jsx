import { screen } from '@testing-library/react-native';
import { parseBackup, serialiseBackup } from '../../../../src/services/backup.schema.js';
import { buildGrossRound, buildSoloRound } from '../../../fixtures/season.js';
import { launchWithRounds, pressControl, readStoredRounds } from '../../support/roundScreens.js';

const ROUNDS = [
  buildSoloRound('2027-09-30', [5], { status: 'inProgress' }),
  buildGrossRound('2027-05-01', 80),
  buildGrossRound('2026-05-01', 90),
];
const BACKUP_TEXT = serialiseBackup(ROUNDS, 0);

function getSharedFile({ files, shareSheet }) {
  const [{ uri, name, mimeType }] = shareSheet.shareFile.mock.lastCall;
  return { name, mimeType, text: files.textsByUri.get(uri) };
}

async function restoreText({ files }, text) {
  files.textToPick = text;
  await pressControl('Choose backup file');
}

beforeEach(() => jest.setSystemTime(new Date('2027-10-01T12:00:00Z')));

describe('sharing', () => {
  test('a backup holds every season and the round in progress', async () => {
    const capabilities = await launchWithRounds('backup', ROUNDS);

    await pressControl('Send backup');

    const { text, ...file } = getSharedFile(capabilities);
    expect(file).toEqual({ name: 'marram-rounds-2027-10-01.json', mimeType: 'application/json' });
    expect(parseBackup(text)).toEqual({ rounds: ROUNDS });
  });

  test("a CSV holds only that season's finished rounds", async () => {
    const capabilities = await launchWithRounds('backup', ROUNDS);

    await pressControl('Send 2027 as CSV');

    const { text, ...file } = getSharedFile(capabilities);
    expect(file).toEqual({ name: 'marram-season-2027.csv', mimeType: 'text/csv' });
    expect(text.match(/\d{4}-\d\d-\d\d/g)).toEqual(['2027-05-01']);
  });

  test('a file that cannot be written is reported', async () => {
    const { files } = await launchWithRounds('backup', ROUNDS);
    jest.spyOn(files, 'writeTextFile').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Send backup');

    expect(await screen.findByText(/^Couldn't share the file/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('a new phone gets every round', async () => {
    const capabilities = await launchWithRounds('backup');

    await restoreText(capabilities, BACKUP_TEXT);

    expect(screen.getByText('3 rounds restored')).toBeOnTheScreen();
    expect(await readStoredRounds(capabilities)).toEqual(ROUNDS);
  });

  test('a second restore adds nothing', async () => {
    const capabilities = await launchWithRounds('backup');
    await restoreText(capabilities, BACKUP_TEXT);
    await pressControl('OK');

    await restoreText(capabilities, BACKUP_TEXT);

    expect(screen.getByText('3 rounds were already on this phone.')).toBeOnTheScreen();
    expect(await readStoredRounds(capabilities)).toEqual(ROUNDS);
  });

  test('a round corrected since the backup keeps its correction', async () => {
    const correctedRound = buildGrossRound('2027-05-01', 81);
    const capabilities = await launchWithRounds('backup', [correctedRound]);

    await restoreText(capabilities, BACKUP_TEXT);

    expect(await readStoredRounds(capabilities)).toEqual([ROUNDS[0], correctedRound, ROUNDS[2]]);
  });

  test.each([
    [/isn't a Marram backup/, '%PDF-1.7'],
    [/is cut off/, BACKUP_TEXT.slice(0, -100)],
    [/newer version of Marram/, BACKUP_TEXT.replace('"version":1', '"version":2')],
    [/is damaged/, BACKUP_TEXT.replace('"stableford"', '"skins"')],
    [/over 10 MB/, ' '.repeat(10 * 1024 * 1024 + 1)],
  ])('a refusal says %s and stores nothing', async (expectedCause, text) => {
    const capabilities = await launchWithRounds('backup');

    await restoreText(capabilities, text);

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(await readStoredRounds(capabilities)).toEqual([]);
  });

  test('a file that cannot be read is reported', async () => {
    const { files } = await launchWithRounds('backup');
    jest.spyOn(files, 'pickTextFile').mockRejectedValue(new Error('Invalid UTF-8'));

    await pressControl('Choose backup file');

    expect(screen.getByText(/couldn't be opened/)).toBeOnTheScreen();
  });

  test('full storage is reported', async () => {
    const capabilities = await launchWithRounds('backup');
    jest.spyOn(capabilities.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await restoreText(capabilities, BACKUP_TEXT);

    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  });

  test('cancelling the picker shows no message', async () => {
    await restoreText(await launchWithRounds('backup'), null);

    expect(screen.queryByText('OK')).toBeNull();
  });
});
