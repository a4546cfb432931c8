import { z } from 'zod';
import { idSchema } from '../../common/fields.schema.js';
import { HANDICAP_INDEX_RANGE, HOLE_COUNT } from '../../common/limits.js';
import {
  FORMATS,
  hasEvenSides,
  HOLE_SETS,
  listHoleNumbers,
  MAX_NAME_LENGTH,
  MAX_PLAYER_COUNT,
  ROUND_VERSION,
  SIDES,
  STROKE_RANGE,
} from '../golf/index.js';

const holeNumberSchema = z.int().min(1).max(HOLE_COUNT);
const sideSchema = z.enum(SIDES);
const createHoleListSchema = (itemSchema) => z.array(itemSchema).length(HOLE_COUNT);

const teeSchema = z.strictObject({
  name: z.string().min(1).max(100),
  pars: createHoleListSchema(z.int().min(3).max(5)),
  strokeIndexes: createHoleListSchema(holeNumberSchema),
  yards: createHoleListSchema(z.int().min(0).max(9999).nullable()),
  rating: z
    .strictObject({
      courseRating: z.number().positive().max(200),
      slopeRating: z.number().positive().max(200),
    })
    .nullable(),
});

const playerSchema = z.strictObject({
  id: idSchema,
  name: z.string().max(MAX_NAME_LENGTH).regex(/\S/),
  handicapIndex: z.number().min(HANDICAP_INDEX_RANGE.min).max(HANDICAP_INDEX_RANGE.max).nullable(),
  tee: z.string(),
  side: sideSchema.nullable(),
  isOwner: z.boolean(),
  strokes: z.record(z.string(), z.int().min(STROKE_RANGE.min).max(STROKE_RANGE.max).nullable()),
});

const roundSchema = z.strictObject({
  version: z.literal(ROUND_VERSION),
  id: idSchema,
  createdAt: z.iso.datetime(),
  date: z.iso.date(),
  status: z.enum(['inProgress', 'finished']),
  clubName: z.string().max(200),
  format: z.enum(FORMATS),
  tee: z.string(),
  tees: z.array(teeSchema).min(1).max(MAX_PLAYER_COUNT),
  holeSet: z.enum(Object.keys(HOLE_SETS)),
  startHole: holeNumberSchema,
  currentHole: holeNumberSchema,
  options: z.strictObject({ isCourseRated: z.boolean(), isOffLowest: z.boolean() }),
  players: z.array(playerSchema).min(1).max(MAX_PLAYER_COUNT),
  concededHoles: z.record(z.string(), z.enum([...SIDES, 'both'])),
  matchConcession: z
    .strictObject({ side: sideSchema, holeCount: z.int().min(0).max(HOLE_COUNT) })
    .nullable(),
});

function areHolesInSet(round) {
  const holeKeys = new Set(listHoleNumbers({ holeSet: round.holeSet }).map(String));
  const scoredHoles = round.players.flatMap((player) => Object.keys(player.strokes));
  const concededHoles = Object.keys(round.concededHoles);
  const holes = [round.startHole, round.currentHole, ...scoredHoles, ...concededHoles];
  return holes.every((hole) => holeKeys.has(String(hole)));
}

/** Rules between fields, keyed by the violation. They run on a record whose fields are valid. */
const INVARIANTS = {
  'a hole number is outside holeSet': areHolesInSet,
  'a tee name is missing from tees': (round) =>
    [round, ...round.players].every(({ tee }) => round.tees.some(({ name }) => name === tee)),
  'player ids are not unique': ({ players }) =>
    new Set(players.map((player) => player.id)).size === players.length,
  'more than one player has isOwner': ({ players }) =>
    players.filter((player) => player.isOwner).length <= 1,
  'match sides are not 1 v 1 or 2 v 2': ({ format, players }) =>
    format !== 'match' || hasEvenSides(players),
  'isOffLowest is set outside match play': ({ format, options }) =>
    format === 'match' || !options.isOffLowest,
  'isCourseRated is set but a tee has no rating': ({ options, tees }) =>
    !options.isCourseRated || tees.every((tee) => tee.rating !== null),
};

/**
 * Checks parsed JSON. Returns `{ round }`, or `{ problem, detail }` where `problem` is 'newer'
 * (written by a later release) or 'invalid'.
 */
export function validateRound(value) {
  if (Number.isInteger(value?.version) && value.version > ROUND_VERSION) {
    return { problem: 'newer', detail: `version ${value.version} is above ${ROUND_VERSION}` };
  }
  const { data: round, error } = roundSchema.safeParse(value);
  if (error) return { problem: 'invalid', detail: z.prettifyError(error) };
  const violation = Object.keys(INVARIANTS).find((name) => !INVARIANTS[name](round));
  return violation ? { problem: 'invalid', detail: violation } : { round };
}
