import assert from 'node:assert/strict';

/** Asserts that supertest's `response` is an RFC 9457 problem with `status` and `code`. */
export function assertProblem(response, status, code) {
  assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
  assert.equal(response.type, 'application/problem+json');
}
