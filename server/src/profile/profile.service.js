import { anonymiseGuestBookings, listGuestBookings } from '../bookings/bookings.queries.js';
import { releaseBooking } from '../bookings/bookings.service.js';
import { lockEvents } from '../events/events.queries.js';
import { Problem } from '../http/problem.js';
import { deleteRecipientMail } from '../mail/outbox.queries.js';
import { deleteGuest, findProfile, lockProfile, updateProfile } from './profile.queries.js';

// The account can be deleted between the session look-up and the next statement.
function requireProfile(profile) {
  if (!profile) throw new Problem('unauthenticated');
  return profile;
}

export async function getProfile(db, guestId) {
  return requireProfile(await findProfile(db, guestId));
}

export function changeProfile(db, guestId, changes) {
  return db.runTransaction(async (transaction) => {
    const profile = requireProfile(await lockProfile(transaction, guestId));
    return updateProfile(transaction, { ...profile, ...changes });
  });
}

/** Cancels future bookings, even past `cancelCutoff`, and keeps only anonymous head counts. */
export function deleteAccount(db, guestId, now) {
  return db.runTransaction(async (transaction) => {
    const { email } = requireProfile(await lockProfile(transaction, guestId));
    const eventIds = (await listGuestBookings(transaction, guestId)).map(({ eventId }) => eventId);
    const events = await lockEvents(transaction, eventIds);
    const futureEventIds = new Set(
      events.filter(({ startsAt }) => startsAt > now).map(({ id }) => id),
    );

    // Read again under the locks: a waiting party may have been promoted since the first read.
    for (const booking of await listGuestBookings(transaction, guestId)) {
      if (booking.status === 'pending' || futureEventIds.has(booking.eventId)) {
        await releaseBooking(transaction, booking, now);
      }
    }
    await anonymiseGuestBookings(transaction, guestId);
    await deleteRecipientMail(transaction, email);
    await deleteGuest(transaction, guestId);
  });
}
