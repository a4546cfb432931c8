import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestService } from '../../support/testService.js';

const service = await startTestService();
after(service.stop);

test('GET /health allows any origin', async () => {
  const response = await service.http.get('/health').expect(200);
  assert.equal(response.headers['access-control-allow-origin'], '*');
  assert.equal(response.headers['cross-origin-resource-policy'], 'cross-origin');
});

test('an unknown route is a not_found problem', async () => {
  const response = await service.http.get('/unknown').expect(404);
  assert.equal(response.type, 'application/problem+json');
  assert.equal(response.body.code, 'not_found');
});

test('malformed JSON is a malformed_request problem', async () => {
  const response = await service.http.post('/auth/code').type('json').send('{"email":').expect(400);
  assert.equal(response.body.code, 'malformed_request');
});

test('a body over the limit is refused with the limit named', async () => {
  const response = await service.http.post('/auth/code').send({ email: 'x'.repeat(70_000) });
  assert.equal(response.status, 413);
  assert.match(response.body.detail, /64 KB/);
});
