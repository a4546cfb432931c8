import { fireEvent, screen } from '@testing-library/react-native';
import { buildClubContent } from '../../fixtures/clubContent.js';
import { buildGrossRound } from '../../fixtures/season.js';
import { launchWithRounds, pressControl } from '../support/roundScreens.js';

const NEW_YEAR_AT_CLUB = '2028-01-01T00:05:00+14:00';

/** It is 1 January at the club, and still 31 December in every other time zone. */
function launchAtNewYear(path) {
  jest.setSystemTime(new Date(NEW_YEAR_AT_CLUB));
  const content = buildClubContent();
  content.club.utcOffsets = [{ startsAt: NEW_YEAR_AT_CLUB, minutes: 14 * 60 }];
  return launchWithRounds(path, [buildGrossRound('2028-01-01', 77)], { content });
}

test("Scores opens on the club's year", async () => {
  await launchAtNewYear('scores');

  expect(await screen.findByText('Season 2028')).toBeOnTheScreen();
});

test("the photo frame has the club's date and the score of that date", async () => {
  await launchAtNewYear('photo');

  await pressControl('Library');
  fireEvent(screen.getByLabelText('Add a frame'), 'valueChange', true);

  expect(screen.getByText('1 January 2028')).toBeOnTheScreen();
  expect(screen.getByText('31')).toBeOnTheScreen();
});
