import { STATUS_CODES } from 'node:http';
import compression from 'compression';
import { Router } from 'express';
import { z } from 'zod';
import { createDocument } from 'zod-openapi';
import { PROBLEMS } from '../../../common/problems.js';
import { OPERATIONS } from './openApi.operations.js';

const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(PROBLEMS)),
    detail: z.string(),
    errors: z
      .array(z.object({ field: z.string(), message: z.string() }))
      .optional()
      .describe('With invalid_input'),
    placesLeft: z.int().optional().describe('With event_full'),
    bookingId: z.uuid().optional().describe('With already_booked'),
    retryAfterSeconds: z.int().optional().describe('With rate_limited'),
  })
  .meta({ id: 'Problem' });

const describeJson = (schema) => schema && { 'application/json': { schema } };

function describeProblems({ problems = [], requiresToken, params, body }) {
  const codes = [...problems, 'service_unavailable'];
  if (requiresToken) codes.push('unauthenticated');
  if (params || body) codes.push('malformed_request', 'invalid_input');
  if (body) codes.push('payload_too_large');

  const responses = {};
  for (const status of new Set(codes.map((code) => PROBLEMS[code].status))) {
    responses[status] = {
      description: codes.filter((code) => PROBLEMS[code].status === status).join(', '),
      content: { 'application/problem+json': { schema: problemSchema } },
    };
  }
  return responses;
}

function describeOperation(operation) {
  const { summary, requiresToken, params, headers, body, status = 200, response } = operation;
  return {
    summary,
    security: requiresToken ? [{ sessionToken: [] }] : [],
    requestParams: { ...(params && { path: params }), ...(headers && { header: headers }) },
    requestBody: body && { required: true, content: describeJson(body) },
    responses: {
      [status]: { description: STATUS_CODES[status], content: describeJson(response) },
      ...describeProblems(operation),
    },
  };
}

function buildDocument(publicUrl) {
  const paths = {};
  for (const operation of OPERATIONS) {
    const [method, path] = operation.route.split(' ');
    paths[path] = { ...paths[path], [method.toLowerCase()]: describeOperation(operation) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Marram club service', version: '1.0.0' },
    servers: [{ url: publicUrl }],
    components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}

export function createOpenApiRouter({ settings }) {
  const document = buildDocument(settings.publicUrl);
  const router = Router();
  router.get('/openapi.json', compression(), (request, response) => response.json(document));
  return router;
}
