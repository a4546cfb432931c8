import { csrfSync } from 'csrf-sync';
import { computeHmac, createToken, hashToken } from '../../auth/secrets.js';
import * as queries from './sessions.queries.js';

const SESSION_COOKIE = 'marram_console';
const SESSION_LIFETIME_MS = 30 * 24 * 3_600_000;

/**
 * Every browser has a session token, from which its CSRF token is derived, so the sign-in form is
 * protected too. Signing in replaces the token with one that has a row in staff_sessions.
 */
export function createStaffSessions({ db, clock, settings }) {
  const deriveCsrfToken = ({ sessionToken }) =>
    computeHmac(settings.secretKey, 'csrf', sessionToken);

  const { csrfSynchronisedProtection } = csrfSync({
    getTokenFromState: deriveCsrfToken,
    getTokenFromRequest: (request) => request.body?._csrf,
  });

  function issueToken(response) {
    const token = createToken();
    response.cookie(SESSION_COOKIE, token, {
      ...response.locals.cookieOptions,
      maxAge: SESSION_LIFETIME_MS,
    });
    return token;
  }

  return {
    checkCsrfToken: csrfSynchronisedProtection,

    async loadSession(request, response, next) {
      const token = request.signedCookies[SESSION_COOKIE];
      if (token && typeof token === 'string') {
        request.sessionToken = token;
        response.locals.staff = await queries.findStaffBySession(db, hashToken(token), clock.now());
      } else {
        // A cross-site POST arrives without the cookie, and a new one would sign its owner out.
        request.sessionToken = request.method === 'GET' ? issueToken(response) : createToken();
      }
      response.locals.csrfToken = deriveCsrfToken(request);
      next();
    },

    requireStaff(request, response, next) {
      if (response.locals.staff) return next();
      const isDeepLink = request.method === 'GET' && request.path !== '/';
      const query = isDeepLink ? `?${new URLSearchParams({ next: request.originalUrl })}` : '';
      response.redirect(303, `/console/sign-in${query}`);
    },

    async startSession(response, staffId) {
      const now = clock.now();
      await queries.deleteExpiredStaffSessions(db, now);
      await queries.insertStaffSession(db, {
        tokenHash: hashToken(issueToken(response)),
        staffId,
        expiresAt: new Date(now.getTime() + SESSION_LIFETIME_MS),
      });
    },

    async endSession(request, response) {
      await queries.deleteStaffSession(db, hashToken(request.sessionToken));
      response.clearCookie(SESSION_COOKIE, response.locals.cookieOptions);
    },
  };
}
