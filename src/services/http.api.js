import axios from 'axios';
import { ServiceError } from './serviceError.js';

const REQUEST_TIMEOUT_MS = 10_000;

const hasFields = (record, fields) => fields.every((field) => record?.[field] !== undefined);

// A captive portal answers 200 with its login page, which must never pass for the service's reply.
function isExpectedReply({ status, data }, expected) {
  if (!expected) return status === 204;
  if (!expected.isList) return hasFields(data, expected.fields);
  return Array.isArray(data) && data.every((record) => hasFields(record, expected.fields));
}

function toServiceError(error, signal) {
  if (signal.aborted) return new ServiceError('timeout');
  if (!error.response) return new ServiceError('unreachable');
  const problem = error.response.data;
  return hasFields(problem, ['code', 'status', 'title'])
    ? new ServiceError(problem.code, problem)
    : new ServiceError('unexpected_reply');
}

/**
 * Returns `sendRequest`, which resolves to the reply's body or rejects with a ServiceError.
 * `expected` is `{ isList, fields }`; without it the reply must be 204.
 */
export function createRequestSender({ serviceUrl, clock, timeoutMs = REQUEST_TIMEOUT_MS }) {
  return async function sendRequest({ method = 'GET', path, token, headers, body, expected }) {
    // axios's own timeout is an idle timer on iOS, so a slow trickle would never trigger it.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const response = await axios
      .request({
        method,
        url: serviceUrl + path,
        data: body,
        headers: { ...headers, Authorization: token && `Bearer ${token}` },
        signal: controller.signal,
      })
      .catch((error) => Promise.reject(toServiceError(error, controller.signal)))
      .finally(() => clearTimeout(timer));

    if (!isExpectedReply(response, expected)) throw new ServiceError('unexpected_reply');
    if (response.headers.date) clock.syncWithServer(Date.parse(response.headers.date));
    return response.data;
  };
}
