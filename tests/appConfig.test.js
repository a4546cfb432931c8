import assert from 'node:assert/strict';
import { test } from 'node:test';
import createAppConfig from '../app.config.js';

for (const serviceUrl of ['', 'club.example', 'http://club.example']) {
  test(`a build fails with CLUB_SERVICE_URL="${serviceUrl}"`, () => {
    process.env.CLUB_SERVICE_URL = serviceUrl;
    assert.throws(() => createAppConfig({ config: {} }), /CLUB_SERVICE_URL/);
  });
}

test("a build embeds the service's address without a trailing slash", () => {
  process.env.CLUB_SERVICE_URL = 'https://club.example/';
  assert.equal(createAppConfig({ config: {} }).extra.serviceUrl, 'https://club.example');
});
