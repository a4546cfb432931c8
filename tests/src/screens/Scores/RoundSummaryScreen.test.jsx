import { screen } from '@testing-library/react-native';
import { buildRound, buildStrokes } from '../../../fixtures/rounds.js';
import { launchWithRounds, pressControl, readStoredRounds } from '../../support/roundScreens.js';

const openSummary = (round = buildRound()) =>
  launchWithRounds(`rounds/${round.id}/summary`, [round]);

test('the leaderboard ranks stroke play by net', async () => {
  const players = [{ strokes: buildStrokes(75) }, { handicapIndex: 20, strokes: buildStrokes(90) }];
  await openSummary(buildRound({ format: 'stroke', players }));
  expect(
    screen.getByLabelText('1, Ben Cole, gross 90, net 70, points 38, Plays off 20'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('2, Ann Lee, gross 75, net 75, points 33, Plays off 0'),
  ).toBeOnTheScreen();
});

test('Send PDF shares a file named for the club and date', async () => {
  const { shareSheet } = await openSummary();
  await pressControl('Send PDF');
  expect(shareSheet.shareFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/^file:/),
    name: 'Test Links Golf Club 2027-06-12.pdf',
    mimeType: 'application/pdf',
  });
});

test('Send PDF is disabled until a hole is scored', async () => {
  await openSummary(buildRound({ players: [{}] }));
  expect(screen.getByRole('button', { name: 'Send PDF' })).toBeDisabled();
});

test('an unreadable font still gives a PDF, in the system fonts', async () => {
  const { printer } = await openSummary();
  jest.spyOn(printer, 'readFontAsBase64').mockRejectedValue(new Error('Missing asset'));
  await pressControl('Send PDF');
  expect(printer.documents[0].html).not.toContain('@font-face');
});

test('a failure to print is shown', async () => {
  const { printer } = await openSummary();
  jest.spyOn(printer, 'printToPdf').mockRejectedValue(new Error('Disk full'));
  await pressControl('Send PDF');
  expect(await screen.findByText("Couldn't send the PDF. Try again.")).toBeOnTheScreen();
});

test('Reopen puts the round back in progress on its full card', async () => {
  const capabilities = await openSummary();
  await pressControl('Reopen');
  expect(screen.getByLabelText('Go to hole 18')).toBeOnTheScreen();
  expect(await readStoredRounds(capabilities)).toMatchObject([{ status: 'inProgress' }]);
});

test.each([
  ['Delete round', 0],
  ['Keep round', 1],
])('answering %p to Delete round leaves %p stored', async (answer, roundCount) => {
  const capabilities = await openSummary();
  await pressControl('Delete round');
  await pressControl(answer);
  expect(await readStoredRounds(capabilities)).toHaveLength(roundCount);
});

test('a failure to delete is shown', async () => {
  const { storage } = await openSummary();
  jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('Disk error'));
  await pressControl('Delete round');
  await pressControl('Delete round');
  expect(await screen.findByText("Couldn't delete the round. Try again.")).toBeOnTheScreen();
});
