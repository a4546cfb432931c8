import { findEvent } from '../../events/events.queries.js';
import { getDoorListLink, getDoorListPath } from './eventView.js';

/**
 * An editor whose form acts on one event and then returns to its door list. The form's record is
 * `{ event, ...getDefaults(event) }`, and `save` receives that `event` in its context.
 */
export function createActionEditor({ getDefaults, describeForm, save }) {
  return {
    async load(db, { request }) {
      const event = await findEvent(db, request.params.eventId);
      return event && { event, ...getDefaults?.(event) };
    },

    describeForm: ({ event }, context) => ({
      backLink: getDoorListLink(event),
      ...describeForm(event, context),
    }),

    async save(transaction, input, { record: { event }, now }) {
      const result = await save(transaction, input, { event, now });
      return { redirectTo: getDoorListPath(event.id), ...result };
    },
  };
}
