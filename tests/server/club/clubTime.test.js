import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createInstantSchema,
  getNextMidnight,
  listUtcOffsets,
} from '../../../server/src/club/clubTime.js';

const londonTimeSchema = createInstantSchema('Europe/London');

const INSTANTS = [
  ['a summer time', '2027-07-10T19:00', '2027-07-10T18:00:00Z'],
  ['a winter time with a space', '2027-01-10 19:00', '2027-01-10T19:00:00Z'],
  ['a time with its own offset', '2027-07-10T19:00:00.250-04:00', '2027-07-10T23:00:00Z'],
  ['a time that a clock change repeats', '2027-10-31T01:30', '2027-10-31T00:30:00Z'],
];

for (const [description, text, expected] of INSTANTS) {
  test(`${description} in London is ${expected}`, () => {
    assert.deepEqual(londonTimeSchema.parse(text), new Date(expected));
  });
}

test('a time that a clock change skips is refused', () => {
  assert.throws(() => londonTimeSchema.parse('2027-03-28T01:30'), /The clocks go forward/);
});

test('a value that is not a date and time is refused', () => {
  for (const value of [
    '2027-02-30T10:00',
    '2027-07-10',
    '10/07/2027 19:00',
    '0027-07-10T19:00',
    '',
    5,
    null,
  ]) {
    assert.throws(() => londonTimeSchema.parse(value), /Enter a date and time/, String(value));
  }
});

test('the next midnight allows for a 25-hour day', () => {
  const midnight = getNextMidnight(new Date('2027-10-31T00:00:00+01:00'), 'Europe/London');
  assert.deepEqual(midnight, new Date('2027-11-01T00:00:00Z'));
});

test('the day ends at 01:00 where a clock change skips midnight', () => {
  const midnight = getNextMidnight(new Date('2024-09-07T12:00:00-04:00'), 'America/Santiago');
  assert.deepEqual(midnight, new Date('2024-09-08T01:00:00-03:00'));
});

test('the offsets cover each clock change in the next year', () => {
  assert.deepEqual(listUtcOffsets(new Date('2027-07-10T12:00:00Z'), 'Europe/London'), [
    { startsAt: new Date('2027-07-09T23:00:00Z'), minutes: 60 },
    { startsAt: new Date('2027-10-31T01:00:00Z'), minutes: 0 },
    { startsAt: new Date('2028-03-26T01:00:00Z'), minutes: 60 },
  ]);
});
