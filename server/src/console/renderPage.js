import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { getClub } from '../club/club.queries.js';
import { createTemplateHelpers } from './templateHelpers.js';

const NOTICE_COOKIE = 'marram_notice';

const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true });

/** Middleware that puts what every page needs in `response.locals`. */
export function createPageContext({ db, clock, settings }) {
  const cookieOptions = {
    path: '/console',
    httpOnly: true,
    signed: true,
    sameSite: 'lax',
    secure: settings.publicUrl.startsWith('https:'),
  };
  return async function loadPageContext(request, response, next) {
    response.set('Cache-Control', 'no-store');
    Object.assign(response.locals, {
      cookieOptions,
      currentPath: request.baseUrl + request.path,
      now: clock.now(),
      club: await getClub(db),
    });
    next();
  };
}

/** Renders `view`, an .eta path within this directory, with `data`, the locals and the helpers. */
export function renderPage(response, view, data = {}) {
  const { locals, req: request } = response;
  const notice = request.signedCookies?.[NOTICE_COOKIE];
  if (notice) response.clearCookie(NOTICE_COOKIE, locals.cookieOptions);
  const helpers = createTemplateHelpers(locals.club?.timeZone);
  response.type('html').send(eta.render(view, { ...helpers, ...locals, notice, ...data }));
}

/** Redirects after a POST. The next page shows `message` once; `tone` is success or danger. */
export function redirectWithNotice(response, path, message, tone = 'success') {
  response.cookie(NOTICE_COOKIE, { message, tone }, response.locals.cookieOptions);
  response.redirect(303, path);
}
