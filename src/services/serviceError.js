/**
 * A failed call to the club service. `problem` is the RFC 9457 body, with extensions such as
 * `placesLeft`. `code` is one of common/problems.js, or one of the app's own:
 * - `timeout`, `unreachable`, `unexpected_reply`: the service gave no answer.
 * - `session_ended`: the request succeeded, but its guest is no longer signed in.
 * - `storage_failed`: nothing was sent, because the idempotency key could not be stored.
 */
export class ServiceError extends Error {
  constructor(code, problem = {}) {
    super(problem.detail ?? code);
    this.name = 'ServiceError';
    this.code = code;
    this.problem = problem;
  }
}
