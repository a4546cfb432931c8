import { toProblem } from '../http/problem.js';
import { renderPage } from './renderPage.js';

const EXPIRED_FORM_PAGE = {
  status: 403,
  title: 'That form has expired',
  message: 'Nothing was changed. Go back, reload the page and try again.',
};

const PAGES_BY_CODE = {
  not_found: {
    title: 'Page not found',
    message: 'The address may be mistyped, or someone may have deleted what it pointed to.',
  },
  payload_too_large: { title: 'That is too large' },
  service_unavailable: {
    title: 'The database is not answering',
    message: 'Wait a moment, then reload this page.',
  },
  internal_error: {
    title: 'Something went wrong',
    message: 'Reload this page to try again. If it keeps happening, tell whoever runs the service.',
  },
};

function describeError(error) {
  if (error.code === 'EBADCSRFTOKEN') return EXPIRED_FORM_PAGE;
  const { status, code, message } = toProblem(error);
  return { status, title: 'That could not be done', message, ...PAGES_BY_CODE[code] };
}

export function createErrorPageHandler({ logger }) {
  return function sendErrorPage(error, request, response, next) {
    if (response.headersSent) return next(error);
    const page = describeError(error);
    if (page.status === 500) logger.error({ err: error }, 'console request failed');
    renderPage(response.status(page.status), 'layout/error', page);
  };
}
