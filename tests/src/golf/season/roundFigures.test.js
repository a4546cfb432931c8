import {
  compareNines,
  compareSeasons,
  getForm,
  summariseSeason,
} from '../../../../src/golf/season/index.js';
import { toSeasonCard } from '../../../../src/golf/season/seasonCard.js';
import { buildRound, buildStrokes, PARS } from '../../../fixtures/rounds.js';
import { buildDailyRounds, buildSoloRound, SMALL_SEASON } from '../../../fixtures/season.js';

const CARDS = SMALL_SEASON.map(toSeasonCard);
const buildCards = (grosses) => buildDailyRounds(grosses).map(toSeasonCard);
const summariseRound = (round) => summariseSeason([toSeasonCard(round)]);

describe('summariseSeason', () => {
  const summary = summariseSeason(CARDS);

  test('counts every finished round', () => {
    expect(summary.roundCount).toBe(8);
  });

  test('averages gross over complete cards only', () => {
    expect(summary.averageGross).toEqual({ value: 85.2, roundCount: 6 });
  });

  test('averages points over 18-hole cards, including a no return', () => {
    expect(summary.averagePoints).toEqual({ value: 37, roundCount: 7 });
  });

  test.each([
    ['bestGross', 79, 'june-7', 6],
    ['bestNet', 67, 'june-6', 6],
    ['bestPoints', 41, 'june-6', 7],
  ])('%s is %d', (name, value, id, roundCount) => {
    expect(summary[name]).toMatchObject({ value, roundCount, card: { round: { id } } });
  });

  test('gives a tied best to the earlier round', () => {
    expect(summariseSeason(buildCards([85, 80, 80])).bestGross.card.round.date).toBe('2027-01-02');
  });

  test('rounds an average of exactly 85.35 up', () => {
    const cards = buildCards([...Array(19).fill(85), 92]);

    expect(summariseSeason(cards).averageGross.value).toBe(85.4);
  });

  test('uses the owner, wherever they are on the card', () => {
    const players = [
      { isOwner: false, strokes: buildStrokes(75) },
      { isOwner: true, strokes: buildStrokes(95) },
    ];

    expect(summariseRound(buildRound({ players })).averageGross.value).toBe(95);
  });

  test.each([
    ['stopped after 17 holes', buildSoloRound('2027-06-01', PARS.slice(0, 17))],
    ['with no scores', buildSoloRound('2027-06-01', [])],
    ['with no owner', buildRound({ players: [{ isOwner: false, strokes: PARS }] })],
  ])('takes no figure from a round %s', (_description, round) => {
    expect(summariseRound(round)).toEqual({
      roundCount: 1,
      averageGross: null,
      averagePoints: null,
      bestGross: null,
      bestNet: null,
      bestPoints: null,
    });
  });
});

describe('getForm', () => {
  test('averages the last five complete cards against the season', () => {
    const form = getForm(CARDS);

    expect(form.cards.map((card) => card.fullRound.gross)).toEqual([86, 89, 81, 79, 84]);
    expect(form).toMatchObject({ average: 83.8, change: { size: 1.4, isImprovement: true } });
  });

  test('is null with four complete cards', () => {
    expect(getForm(buildCards([80, 81, null, 82, 83]))).toBeNull();
  });

  test('has no change while the five cards are the whole season', () => {
    expect(getForm(buildCards([80, 81, 82, 83, 84]))).toMatchObject({ average: 82, change: null });
  });
});

describe('compareNines', () => {
  test('averages each nine over the complete cards', () => {
    expect(compareNines(CARDS)).toEqual({
      front: { average: 256 / 6, toPar: 40 / 6 },
      back: { average: 255 / 6, toPar: 39 / 6 },
      roundCount: 6,
    });
  });

  test('goes by hole number for a round started at the 10th', () => {
    const strokes = [...Array(9).fill(6), ...Array(9).fill(4)];
    const card = toSeasonCard(buildSoloRound('2027-06-01', strokes, { startHole: 10 }));

    expect(compareNines([card, card, card])).toMatchObject({
      front: { average: 36 },
      back: { average: 54 },
    });
  });

  test('is null with two complete cards', () => {
    expect(compareNines(buildCards([80, null, 90]))).toBeNull();
  });
});

describe('compareSeasons', () => {
  // Off scratch these are 18, 21 and 30 points.
  const comparison = compareSeasons(CARDS, buildCards([90, 87, 78]));

  test('counts a higher gross as worse', () => {
    expect(comparison.averageGross.change).toEqual({ size: 0.2, isImprovement: false });
    expect(comparison.bestGross.change).toEqual({ size: 1, isImprovement: false });
  });

  test('counts more points as better', () => {
    expect(comparison.averagePoints.change).toEqual({ size: 14, isImprovement: true });
  });

  test('gives figures but no change when a season has two complete cards', () => {
    expect(compareSeasons(CARDS, buildCards([90, 88])).averageGross).toMatchObject({
      previous: { value: 89, roundCount: 2 },
      change: null,
    });
  });

  test('is null with no earlier round', () => {
    expect(compareSeasons(CARDS, [])).toBeNull();
  });
});
