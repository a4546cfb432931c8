import express, { Router } from 'express';
import { z } from 'zod';
import { emailSchema } from '../../../../common/fields.schema.js';
import { LIMITS, SIGN_IN_CODE } from '../../../../common/limits.js';
import { createSignInCodes } from '../../auth/signInCodes.service.js';
import { formatCount } from '../../formatCount.js';
import { parseInput } from '../../http/parseInput.js';
import { Problem } from '../../http/problem.js';
import { renderPage } from '../renderPage.js';
import { findStaffByEmail } from '../staff/staff.queries.js';

const WRONG_CODE_MESSAGE = 'That code is wrong or has expired. Check it, or send a new one.';

// `next` must stay inside the console, or sign-in would be an open redirect.
const nextPathSchema = z
  .string()
  .regex(/^\/console\/\w[\w\-/?=&%+]*$/)
  .catch('/console');

const emailFormSchema = z.object({ email: z.string().catch(''), next: nextPathSchema });

const codeFormSchema = z.object({
  email: emailSchema,
  code: z.string().transform((code) => code.replace(/\D/g, '')),
  next: nextPathSchema,
});

function describeRateLimit({ retryAfterSeconds }) {
  const waitText = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
  return `Use the last code we sent, or wait ${waitText} to ask for another.`;
}

const renderCodeForm = (response, data) =>
  renderPage(response, 'signIn/codeForm', { ...data, codeRules: SIGN_IN_CODE });

export function createSignInRouter(dependencies, sessions) {
  const { db } = dependencies;
  const signInCodes = createSignInCodes(dependencies, 'staff');
  const parseForm = [express.urlencoded({ limit: LIMITS.jsonBodyBytes }), sessions.checkCsrfToken];
  const router = Router();

  router.get(['/sign-in', '/sign-in/code'], (request, response) => {
    const next = nextPathSchema.parse(request.query.next);
    if (response.locals.staff) return response.redirect(next);
    renderPage(response, 'signIn/emailForm', { email: '', next });
  });

  router.post('/sign-in', parseForm, async (request, response) => {
    const form = emailFormSchema.parse(request.body);
    const { data: email, error: emailError } = emailSchema.safeParse(form.email);
    if (emailError) {
      const error = emailError.issues[0].message;
      return renderPage(response.status(422), 'signIn/emailForm', { ...form, error });
    }
    try {
      const isKnownAddress = Boolean(await findStaffByEmail(db, email));
      await signInCodes.sendCode({ email, ipAddress: request.ip, isKnownAddress });
      renderCodeForm(response, { ...form, email });
    } catch (error) {
      if (error.code !== 'rate_limited') throw error;
      renderCodeForm(response.status(429), {
        ...form,
        email,
        error: describeRateLimit(error.extensions),
      });
    }
  });

  router.post('/sign-in/code', parseForm, async (request, response) => {
    const { email, code, next } = parseInput(codeFormSchema, request.body);
    try {
      await signInCodes.verifyCode({ email, code });
      const staff = await findStaffByEmail(db, email);
      if (!staff) throw new Problem('code_invalid');
      await sessions.startSession(response, staff.id);
      response.redirect(303, next);
    } catch (error) {
      if (error.code !== 'code_invalid') throw error;
      renderCodeForm(response.status(422), { email, next, error: WRONG_CODE_MESSAGE });
    }
  });

  router.post('/sign-out', parseForm, async (request, response) => {
    await sessions.endSession(request, response);
    response.redirect(303, '/console/sign-in');
  });

  return router;
}
