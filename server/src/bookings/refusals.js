import { Problem } from '../http/problem.js';

/** Throws the problem for a `refusal` code from common/booking.js, unless it is null. */
export function throwIfRefused(refusal, { placesLeft, maxPartySize, capacity }) {
  if (refusal === 'event_full') {
    throw new Problem(refusal, `The party does not fit: placesLeft is ${placesLeft}`, {
      placesLeft,
    });
  }
  if (refusal === 'party_too_large') {
    throw new Problem(refusal, `partySize must be at most ${Math.min(maxPartySize, capacity)}`);
  }
  if (refusal) throw new Problem(refusal);
}
