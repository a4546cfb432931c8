import { createGuest } from '../../support/signInGuest.js';

/** Opens a phone that holds the session of `guest`, by default a new guest called Alex Morgan. */
export async function openSignedInPhone(environment, { guest, ...phoneOptions } = {}) {
  const { token, http } =
    guest ?? (await createGuest(environment.service, { name: 'Alex Morgan' }));
  const { body: profile } = await http.get('/profile');
  const storage = { 'dev:sessionToken': token, guest: JSON.stringify({ profile }) };
  return environment.openPhone({ storage, ...phoneOptions });
}
