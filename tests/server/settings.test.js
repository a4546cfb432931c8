import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { readSettings } from '../../server/src/settings.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://marram@db.example.com/marram',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'The Club <club@example.com>',
  PUBLIC_URL: 'https://club.example.com/',
  SECRET_KEY: 'k'.repeat(32),
};

test('optional settings have defaults', () => {
  const { port, host, mediaDirectory, trustProxy } = readSettings(ENVIRONMENT);
  assert.deepEqual(
    [port, host, mediaDirectory, trustProxy],
    [4000, '0.0.0.0', resolve('media'), 0],
  );
});

test('PUBLIC_URL loses its trailing slash', () => {
  assert.equal(readSettings(ENVIRONMENT).publicUrl, 'https://club.example.com');
});

test('only the requested keys are validated', () => {
  const settings = readSettings({ DATABASE_URL: ENVIRONMENT.DATABASE_URL }, ['databaseUrl']);
  assert.deepEqual(settings, { databaseUrl: ENVIRONMENT.DATABASE_URL });
});

for (const variable of Object.keys(ENVIRONMENT)) {
  test(`a missing ${variable} is named`, () => {
    assert.throws(() => readSettings({ ...ENVIRONMENT, [variable]: '' }), {
      message: new RegExp(`^${variable} is not set`),
    });
  });
}

for (const [variable, value] of [
  ['DATABASE_URL', 'mysql://user:password@db.example.com'],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'The Club'],
  ['PUBLIC_URL', 'club.example.com'],
  ['SECRET_KEY', 'k'.repeat(31)],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'maybe'],
]) {
  test(`an invalid ${variable} is named without its value`, () => {
    assert.throws(
      () => readSettings({ ...ENVIRONMENT, [variable]: value }),
      ({ message }) => message.startsWith(`${variable} is invalid`) && !message.includes(value),
    );
  });
}
