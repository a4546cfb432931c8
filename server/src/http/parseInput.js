import { createFieldProblem, Problem } from './problem.js';

/** Returns `input` parsed by the zod `schema`, or throws `invalid_input` naming each field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const errors = result.error.issues.map(({ path, message }) => ({
    field: path.join('.') || 'body',
    message,
  }));
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  throw new Problem('invalid_input', detail, { errors });
}

export function parseJsonBody(schema, { body }) {
  // express.json leaves `body` undefined for any other content type.
  if (body === undefined) {
    throw createFieldProblem('body', 'Send a JSON object with Content-Type: application/json');
  }
  return parseInput(schema, body);
}
