// The events part of `club load` and `club dump`.
import { presentEvent } from './events.presenter.js';
import { listEvents, lockEvents } from './events.queries.js';
import { saveEvent } from './events.service.js';

const getNaturalKey = (event) => `${new Date(event.startsAt).getTime()} ${event.title}`;

/** Saves each parsed input over the stored event with its id, else its title and start time. */
export async function loadEvents(transaction, inputs, now) {
  const storedEvents = await listEvents(transaction);
  const storedIds = new Set(storedEvents.map((event) => event.id));
  await lockEvents(transaction, [...storedIds]);

  // An event that one input names by id is never another input's natural-key match.
  const inputIds = new Set(inputs.map((input) => input.id));
  const unclaimedEvents = storedEvents.filter((event) => !inputIds.has(event.id));
  const idsByNaturalKey = new Map(unclaimedEvents.map((event) => [getNaturalKey(event), event.id]));

  for (const input of inputs) {
    const naturalKey = getNaturalKey(input);
    const id = storedIds.has(input.id) ? input.id : (idsByNaturalKey.get(naturalKey) ?? input.id);
    const saved = await saveEvent(transaction, { ...input, id }, { now });
    if (!input.id) idsByNaturalKey.set(naturalKey, saved.id);
  }
}

/** Every event, past ones included, as input for `loadEvents`. */
export async function dumpEvents(db, now) {
  const events = await listEvents(db);
  return events.map((event) => {
    const { placesLeft, status, ...fields } = presentEvent(event, now);
    return status === 'cancelled' ? { ...fields, status } : fields;
  });
}
