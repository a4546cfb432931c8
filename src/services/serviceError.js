/**
 * A failed call to the club service. `code` is one of common/problems.js, or `timeout`,
 * `unreachable` or `unexpected_reply` when the service gave no answer of its own.
 * `problem` is the RFC 9457 body, with extensions such as `placesLeft`.
 */
export class ServiceError extends Error {
  constructor(code, problem = {}) {
    super(problem.detail ?? code);
    this.name = 'ServiceError';
    this.code = code;
    this.problem = problem;
  }
}
