import { createAccountApi } from './account.api.js';
import { createBookingsApi } from './bookings.api.js';
import { createContentApi } from './content.api.js';
import { createRequestSender } from './http.api.js';

/** The `clubService` capability, over HTTP. */
export function createClubApi(options) {
  const sendRequest = createRequestSender(options);
  return {
    ...createContentApi(sendRequest, options.serviceUrl),
    ...createAccountApi(sendRequest),
    ...createBookingsApi(sendRequest),
  };
}
