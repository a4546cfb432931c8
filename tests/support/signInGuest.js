import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { startSession } from '../../server/src/auth/sessions.service.js';
import { waitUntil } from './waitUntil.js';

const CODE_SUBJECT = /^(\d{6}) is your/;
const readMessages = new WeakSet();

export const createEmailAddress = () => `guest-${randomUUID()}@example.com`;

/** Resolves to the newest code mailed to `email` that no earlier call has returned. */
export async function waitForSignInCode({ mailbox }, email) {
  const message = await waitUntil(() => {
    const newest = mailbox.messages.findLast(
      ({ recipients, subject }) => recipients.includes(email) && CODE_SUBJECT.test(subject),
    );
    return !readMessages.has(newest) && newest;
  });
  readMessages.add(message);
  return CODE_SUBJECT.exec(message.subject)[1];
}

async function buildGuest(service, { email, name, token }) {
  const http = supertest.agent(service.url).auth(token, { type: 'bearer' });
  if (name) await http.put('/profile').send({ name }).expect(200);
  return {
    email,
    token,
    http,
    bookEvent: (event, partySize = 1, note) =>
      http.post(`/events/${event.id}/bookings`).send({ partySize, note }),
    joinWaitingList: (event, partySize = 1, note) =>
      http.post(`/events/${event.id}/waiting-list`).send({ partySize, note }),
    changeBooking: (booking, changes) => http.patch(`/bookings/${booking.id}`).send(changes),
    cancelBooking: (booking) => http.delete(`/bookings/${booking.id}`),
    listBookings: async () => (await http.get('/bookings').expect(200)).body,
  };
}

/** Signs a guest in with a code that goes by SMTP. `http` is supertest with the bearer token. */
export async function signInGuest(service, { email = createEmailAddress(), name } = {}) {
  await service.http.post('/auth/code').send({ email }).expect(204);
  const code = await waitForSignInCode(service, email);
  const { body } = await service.http.post('/auth/verify').send({ email, code }).expect(200);
  return buildGuest(service, { email, name, token: body.token });
}

/** Like signInGuest, without the mail or the rate limits, for tests that need many guests. */
export async function createGuest(service, { email = createEmailAddress(), name } = {}) {
  return buildGuest(service, { email, name, token: await startSession(service, email) });
}

export const createGuests = (service, guestCount) =>
  Promise.all(Array.from({ length: guestCount }, () => createGuest(service)));
