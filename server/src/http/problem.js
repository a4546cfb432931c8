import { LIMITS } from '../../../common/limits.js';
import { PROBLEMS } from '../../../common/problems.js';
import { isDatabaseUnavailable } from '../db/database.js';

/** An expected refusal. `code` is a key of PROBLEMS; `extensions` join the response body. */
export class Problem extends Error {
  constructor(code, detail = PROBLEMS[code].title, extensions = {}) {
    super(detail);
    this.code = code;
    this.status = PROBLEMS[code].status;
    this.extensions = extensions;
  }
}

/** An `invalid_input` problem for one field, in the shape that parseInput throws. */
export const createFieldProblem = (field, message) =>
  new Problem('invalid_input', `${field}: ${message}`, { errors: [{ field, message }] });

export function toProblem(error) {
  if (error instanceof Problem) return error;
  if (error.type === 'entity.too.large') {
    const limitKilobytes = (error.limit ?? LIMITS.jsonBodyBytes) / 1024;
    return new Problem('payload_too_large', `The request body exceeds ${limitKilobytes} KB`);
  }
  // Express and its body parser mark malformed URLs and JSON with a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    return new Problem('malformed_request', error.message);
  }
  return new Problem(isDatabaseUnavailable(error) ? 'service_unavailable' : 'internal_error');
}

export function createProblemHandler({ logger }) {
  return function sendProblem(error, request, response, next) {
    if (response.headersSent) return next(error);
    const { code, status, message, extensions } = toProblem(error);
    // Only the stack: the `detail` of a PostgreSQL error quotes the row's values.
    if (code === 'internal_error') logger.error({ stack: error.stack }, 'request failed');
    if (extensions.retryAfterSeconds) response.set('Retry-After', extensions.retryAfterSeconds);
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    response
      .status(status)
      .type('application/problem+json')
      .json({
        type: `urn:marram:problem:${code}`,
        title: PROBLEMS[code].title,
        status,
        code,
        detail: message,
        ...extensions,
      });
  };
}
