import dayjs from 'dayjs';
import { roundToTenth } from '../../../src/golf/season/index.js';
import { generateRound } from './generateRound.js';
import { createRandom } from './random.js';

const BEN = { name: 'Ben Okafor', handicapIndex: 11.8 };
const CATRIONA = { name: 'Catriona Reid', handicapIndex: 19.6 };
const DAVID = { name: 'David Lindqvist', handicapIndex: 24.3 };
const PRIYA = { name: 'Priya Shah', handicapIndex: 7.9 };

/** A season repeats these in order. */
const OUTINGS = [
  { format: 'stableford', partners: [BEN, CATRIONA, DAVID] },
  { format: 'match', partners: [BEN] },
  { format: 'stableford', partners: [DAVID], hasPickUp: true },
  { format: 'stroke', partners: [PRIYA, BEN], teeIndex: 0 },
  { format: 'match', partners: [CATRIONA, BEN, PRIYA] },
  { format: 'stableford', partners: [CATRIONA, PRIYA] },
  { format: 'match', partners: [DAVID] },
  { format: 'stroke', partners: [CATRIONA] },
  { format: 'stableford', partners: [], holeSet: 'front' },
  { format: 'match', partners: [PRIYA], teeIndex: 0 },
  { format: 'stableford', partners: [BEN, DAVID, PRIYA] },
  { format: 'stroke', partners: [BEN] },
  { format: 'stableford', partners: [DAVID, CATRIONA] },
];

const HANDICAP_INDEXES = { lastSpring: 19.4, newYear: 15.2, today: 12.6 };
const LAST_SEASON_ROUND_COUNT = 24;
const MIN_SEASON_ROUND_COUNT = 8;
const MAX_ROUNDS_PER_DAY = 2;
const DAYS_BETWEEN_ROUNDS = 14;

/**
 * `roundCount` finished rounds, spread evenly from `firstDate` to `lastDate` (`YYYY-MM-DD`, in one
 * year), oldest first. `course` is `{ club, holes }`. The same arguments give the same rounds.
 */
export function generateSeason({
  course,
  roundCount,
  firstDate,
  lastDate,
  firstHandicapIndex = HANDICAP_INDEXES.lastSpring,
  lastHandicapIndex = HANDICAP_INDEXES.newYear,
}) {
  const firstDay = dayjs(firstDate);
  const daySpan = dayjs(lastDate).diff(firstDay, 'day');
  const getRandom = createRandom(firstDay.year());
  return Array.from({ length: roundCount }, (_, index) => {
    const progress = index / Math.max(roundCount - 1, 1);
    const handicapChange = (lastHandicapIndex - firstHandicapIndex) * progress;
    return generateRound({
      id: `demo-${firstDay.year()}-${String(index + 1).padStart(4, '0')}`,
      date: firstDay.add(Math.round(daySpan * progress), 'day').format('YYYY-MM-DD'),
      outing: OUTINGS[index % OUTINGS.length],
      handicapIndex: roundToTenth(firstHandicapIndex + handicapChange),
      course,
      getRandom,
    });
  });
}

/** Last season, and this one up to `today`. In early January this one is a golfing holiday. */
export function generateHistory({ course, today }) {
  const year = dayjs(today).year();
  const dayCount = dayjs(today).diff(`${year}-01-01`, 'day') + 1;
  const regularRoundCount = Math.ceil(dayCount / DAYS_BETWEEN_ROUNDS);
  const targetRoundCount = Math.max(regularRoundCount, MIN_SEASON_ROUND_COUNT);
  const lastSeason = generateSeason({
    course,
    roundCount: LAST_SEASON_ROUND_COUNT,
    firstDate: `${year - 1}-03-07`,
    lastDate: `${year - 1}-11-21`,
  });
  const thisSeason = generateSeason({
    course,
    roundCount: Math.min(targetRoundCount, dayCount * MAX_ROUNDS_PER_DAY),
    firstDate: `${year}-01-01`,
    lastDate: today,
    firstHandicapIndex: HANDICAP_INDEXES.newYear,
    lastHandicapIndex: HANDICAP_INDEXES.today,
  });
  return [...lastSeason, ...thisSeason];
}
