import { presentEvent } from './events.presenter.js';
import { listEvents } from './events.queries.js';

/** Every event, past ones included, in the shape that `club load` takes. */
export async function dumpEvents(db, now) {
  const events = await listEvents(db);
  return events.map((event) => {
    const { placesLeft, status, ...fields } = presentEvent(event, now);
    return status === 'cancelled' ? { ...fields, status } : fields;
  });
}
