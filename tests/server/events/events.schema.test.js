import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEventSchema } from '../../../server/src/events/events.schema.js';

const schema = createEventSchema('Europe/London');
const INPUT = {
  title: 'Supper',
  startsAt: '2027-07-10T19:00',
  endsAt: '2027-07-10T22:00',
  capacity: 24,
  maxPartySize: 4,
};

test('both cutoffs default to the start', () => {
  const { bookingCutoff, cancelCutoff } = schema.parse(INPUT);
  const start = new Date('2027-07-10T18:00:00Z');
  assert.deepEqual([bookingCutoff, cancelCutoff], [start, start]);
});

test('placesLeft is ignored', () => {
  assert.equal(schema.parse({ ...INPUT, placesLeft: 3 }).placesLeft, undefined);
});

for (const [field, value] of [
  ['title', ' '],
  ['startsAt', 'Saturday'],
  ['endsAt', INPUT.startsAt],
  ['capacity', 0],
  ['maxPartySize', 1.5],
  ['bookingCutoff', '2027-07-11T09:00'],
  ['cancelCutoff', '2027-07-11T09:00'],
]) {
  test(`${field} ${JSON.stringify(value)} is refused with an error on that field alone`, () => {
    const { error } = schema.safeParse({ ...INPUT, [field]: value });
    assert.deepEqual(
      error.issues.flatMap(({ path }) => path),
      [field],
    );
  });
}
