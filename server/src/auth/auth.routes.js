import { Router } from 'express';
import { parseJsonBody } from '../http/parseInput.js';
import { deleteSession } from './auth.queries.js';
import { codeRequestSchema, codeVerificationSchema } from './auth.schema.js';
import { readTokenHash, startSession } from './sessions.service.js';
import { createSignInCodes } from './signInCodes.service.js';

export function createAuthRouter(dependencies) {
  const signInCodes = createSignInCodes(dependencies, 'guest');
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    const { email } = parseJsonBody(codeRequestSchema, request);
    await signInCodes.sendCode({ email, ipAddress: request.ip });
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const { email, code } = parseJsonBody(codeVerificationSchema, request);
    await signInCodes.verifyCode({ email, code });
    response.json({ token: await startSession(dependencies, email) });
  });

  router.delete('/auth/session', async (request, response) => {
    await deleteSession(dependencies.db, readTokenHash(request));
    response.status(204).end();
  });

  return router;
}
