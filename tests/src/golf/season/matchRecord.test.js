import { getMatchRecord } from '../../../../src/golf/season/index.js';
import { toSeasonCard } from '../../../../src/golf/season/seasonCard.js';
import { buildRound, buildStrokes, PARS } from '../../../fixtures/rounds.js';

const BOGEYS = buildStrokes(90);

const buildMatchCard = (players, overrides) =>
  toSeasonCard(buildRound({ format: 'match', players, ...overrides }));

const buildSinglesCard = (name, ownerStrokes, strokes, overrides) =>
  buildMatchCard([{ strokes: ownerStrokes }, { name, strokes }], overrides);

test('counts won, halved and lost by opponent, most played first', () => {
  const cards = [
    buildSinglesCard('Ben', BOGEYS, PARS),
    buildSinglesCard('Cara', PARS, BOGEYS),
    buildSinglesCard('Cara', PARS, PARS),
  ];

  expect(getMatchRecord(cards)).toEqual({
    total: { won: 1, halved: 1, lost: 1, roundCount: 3 },
    opponents: [
      { name: 'Cara', won: 1, halved: 1, lost: 0, roundCount: 2 },
      { name: 'Ben', won: 0, halved: 0, lost: 1, roundCount: 1 },
    ],
  });
});

test('counts a four-ball once in the total and against each opponent', () => {
  const card = buildMatchCard([BOGEYS, PARS, BOGEYS, BOGEYS].map((strokes) => ({ strokes })));

  expect(getMatchRecord([card])).toMatchObject({
    total: { won: 1, roundCount: 1 },
    opponents: [
      { name: 'Cara Diaz', won: 1 },
      { name: 'Dev Rao', won: 1 },
    ],
  });
});

test('takes the result from side B when the owner is on it', () => {
  const card = buildMatchCard([
    { name: 'Ben', isOwner: false, strokes: BOGEYS },
    { isOwner: true, strokes: PARS },
  ]);

  expect(getMatchRecord([card]).opponents).toMatchObject([{ name: 'Ben', won: 1, lost: 0 }]);
});

test('ignores case and spacing in a name', () => {
  const cards = ['Ben Cole', 'ben  cole'].map((name) => buildSinglesCard(name, PARS, BOGEYS));

  expect(getMatchRecord(cards).opponents).toMatchObject([{ name: 'Ben Cole', won: 2 }]);
});

test('counts a match that the owner conceded as lost', () => {
  const card = buildSinglesCard('Ben', [3], [4], { matchConcession: { side: 'A', holeCount: 1 } });

  expect(getMatchRecord([card]).total).toMatchObject({ won: 0, lost: 1 });
});

test('leaves out a match that stopped undecided', () => {
  expect(getMatchRecord([buildSinglesCard('Ben', [4, 4], [4, 4])])).toBeNull();
});
