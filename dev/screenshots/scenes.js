import dayjs from 'dayjs';
import { buildRound, buildRoundEntries } from '../../tests/fixtures/rounds.js';
import { buildDemoContent } from '../demo/content.js';

const PLAYERS = [
  ['Alex Morgan', 14.2, [5, 5, 3, 6, 6, 4, 3, 4, 6, 5, 3, 5, 6, 5, 4, 4, 5, 5]],
  ['Priya Shah', 19.6, [5, 6, 3, 6, 6, 6, 5, 3, 7, 5, 5, 6, 6, 6, 5, 3, 7, 6]],
  ['Tom Ellis', 8.4, [4, 5, 4, 5, 5, 5, null, 3, 4, 5, 4, 5, 5, 4, 5, 3, 5, 5]],
  ['Isla Reid', 23.7, [6, 6, 4, 7, 7, 5, 6, 5, 6, 6, 4, 6, 7, 6, 6, 4, 6, 6]],
];

/** `holeCounts` is how many holes each player has scored. */
const buildMatch = (holeCounts, overrides) =>
  buildRound({
    course: buildDemoContent(new Date()),
    date: dayjs().format('YYYY-MM-DD'),
    format: 'match',
    players: PLAYERS.map(([name, handicapIndex, strokes], index) => ({
      name,
      handicapIndex,
      strokes: strokes.slice(0, holeCounts[index]),
    })),
    ...overrides,
  });

const toStorage = (round) => Object.fromEntries(buildRoundEntries([round]));
const matchInProgress = toStorage(
  buildMatch([7, 7, 7, 6], { status: 'inProgress', currentHole: 7 }),
);
const finishedMatch = toStorage(buildMatch([18, 18, 18, 18]));

/** By output file: options for `openPhone`, and a text that shows the screen is ready. */
export const PHONE_SCENES = {
  visit: [
    { path: '', storage: matchInProgress, readyText: 'Half-price club hire' },
    { path: 'events', readyText: 'Harbour Supper' },
    { path: 'events/harbour-supper', readyText: 'Party size' },
    { path: 'dining/spike-bar', readyText: 'Porridge' },
    { path: 'course', readyText: 'First Light' },
  ],
  golf: [
    { path: 'course/7', devOptions: { walk: 7 }, readyText: /^GPS ±/ },
    {
      path: 'rounds/round-1',
      storage: matchInProgress,
      devOptions: { walk: 7 },
      readyText: 'Next hole',
    },
    { path: 'rounds/round-1/summary', storage: finishedMatch, readyText: 'Leaderboard' },
    { path: 'scores', devOptions: { history: true }, readyText: 'Your form' },
    {
      path: `seasons/${dayjs().year() - 1}`,
      devOptions: { history: true },
      readyText: 'Season bests',
    },
  ],
};
