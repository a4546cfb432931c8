import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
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

test("iOS has the usage text that the share sheet's Save Image requires", async () => {
  const { expo } = JSON.parse(await readFile(new URL('../app.json', import.meta.url)));
  assert.match(expo.ios.infoPlist.NSPhotoLibraryAddUsageDescription, /saves the photo/);
});
