import { PROBLEMS } from '../../../common/problems.js';
import { ServiceError } from '../../../src/services/serviceError.js';

/** The error that the HTTP client raises when the service answers with `code`. */
export const createProblem = (code, extensions) =>
  new ServiceError(code, { code, ...PROBLEMS[code], ...extensions });

export function parseInput(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (!success) throw createProblem('invalid_input', { detail: error.issues[0].message });
  return data;
}
