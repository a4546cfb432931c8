import { staffBookingSchema } from '../../bookings/bookings.schema.js';
import { createBookingAsStaff } from '../../bookings/staffBookings.service.js';
import { eventCancellationSchema, guestMessageSchema } from '../../events/events.schema.js';
import { cancelEvent, messageGuests } from '../../events/events.service.js';
import { formatCount } from '../../formatCount.js';
import { Problem } from '../../http/problem.js';
import { createActionEditor } from './createActionEditor.js';
import { PHONE_GUESTS_NOTE } from './eventView.js';

export const phoneBookingEditor = createActionEditor({
  getDefaults: () => ({ partySize: 1 }),

  describeForm: (event) => ({
    title: 'Take a booking',
    subtitle:
      event.placesLeft === 0
        ? 'This event is full. To let more people in, edit it and raise the capacity.'
        : `${formatCount(event.placesLeft, 'place')} left. You can do this even after booking has closed in the app.`,
    isNew: true,
    sections: [
      {
        fields: [
          { name: 'guestName', label: 'Name', isHalfWidth: true, hasAutofocus: true },
          { name: 'partySize', label: 'Party size', type: 'integer', isHalfWidth: true },
          {
            name: 'note',
            label: 'Note',
            type: 'textarea',
            rowCount: 3,
            isOptional: true,
            hint: 'Add a phone number, in case the event moves or is cancelled.',
          },
        ],
      },
    ],
    schema: staffBookingSchema,
    submitLabel: 'Book',
  }),

  async save(transaction, input, { event, now }) {
    const reference = await createBookingAsStaff(transaction, event.id, input, now);
    return { notice: `Booked. The reference is ${reference}` };
  },
});

export const messageEditor = createActionEditor({
  describeForm: () => ({
    title: 'Write to guests',
    subtitle: `Everyone booked gets their own copy. ${PHONE_GUESTS_NOTE}`,
    isNew: true,
    sections: [
      {
        fields: [
          { name: 'subject', label: 'Subject' },
          { name: 'body', label: 'Message', type: 'textarea', rowCount: 8 },
          { name: 'includesWaitingList', label: 'Send to the waiting list too', type: 'checkbox' },
        ],
      },
    ],
    schema: guestMessageSchema,
    submitLabel: 'Send',
  }),

  async save(transaction, message, { event }) {
    const mailCount = await messageGuests(transaction, event.id, message);
    if (mailCount === 0) {
      throw new Problem(
        'invalid_input',
        'Nobody has booked in the app, so there is nobody to e-mail.',
      );
    }
    return { notice: `E-mailing ${formatCount(mailCount, 'guest')}` };
  },
});

export const cancellationEditor = createActionEditor({
  describeForm: () => ({
    title: 'Cancel event',
    subtitle: `This cancels every booking and cannot be undone. ${PHONE_GUESTS_NOTE}`,
    isNew: true,
    sections: [
      {
        fields: [
          {
            name: 'reason',
            label: 'Reason',
            type: 'textarea',
            isOptional: true,
            hint: 'It goes in the e-mail to everyone booked or waiting.',
          },
          { name: 'isConfirmed', label: 'Yes, cancel this event for good', type: 'checkbox' },
        ],
      },
    ],
    schema: eventCancellationSchema,
    submitLabel: 'Cancel event and tell guests',
  }),

  async save(transaction, { reason }, { event }) {
    const mailCount = await cancelEvent(transaction, event.id, { reason });
    if (mailCount === 0) return { notice: 'Event cancelled' };
    return { notice: `Event cancelled. E-mailing ${formatCount(mailCount, 'guest')}` };
  },
});
