import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { OPERATIONS } from '../../../server/src/http/openApi.operations.js';
import { buildClubContent } from '../../fixtures/clubContent.js';
import { assertProblem } from '../../support/assertProblem.js';
import { publishContent } from '../../support/publishContent.js';
import { createGuest } from '../../support/signInGuest.js';
import { startTestService } from '../../support/testService.js';

const service = await startTestService();
after(service.stop);
await publishContent(service, buildClubContent());
const guest = await createGuest(service);
await guest.bookEvent({ id: 'supper' }).expect(201);
const { body: document } = await service.http.get('/openapi.json').expect(200);

function sendRequest(http, route) {
  const [method, path] = route.split(' ');
  return http[method.toLowerCase()](path.replace('{id}', 'supper'));
}

test('the booking body carries the limits of the schema that validates it', () => {
  const { requestBody } = document.paths['/events/{id}/bookings'].post;
  const { properties, required } = requestBody.content['application/json'].schema;
  assert.deepEqual(required, ['partySize']);
  assert.equal(properties.partySize.minimum, 1);
  assert.match(JSON.stringify(properties.note), /"maxLength":500/);
});

test('every $ref names a component', () => {
  const references = [...JSON.stringify(document).matchAll(/"\$ref":"([^"]*)"/g)];
  const components = Object.keys(document.components.schemas);
  assert.deepEqual(
    new Set(references.map(([, reference]) => reference)),
    new Set(components.map((name) => `#/components/schemas/${name}`)),
  );
});

for (const { route, response: schema } of OPERATIONS.filter(({ route }) =>
  route.startsWith('GET'),
)) {
  test(`${route} responds with exactly the documented fields`, async () => {
    const { body } = await sendRequest(guest.http, route).expect(200);
    assert.deepEqual(schema.parse(body), body);
  });
}

for (const { route } of OPERATIONS.filter(({ requiresToken }) => requiresToken)) {
  test(`${route} requires a token`, async () => {
    assertProblem(await sendRequest(service.http, route), 401, 'unauthenticated');
  });
}
