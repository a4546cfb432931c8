import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startMailboxPage } from '../../../dev/mailbox/mailboxPage.js';

const bookingMessage = {
  subject: 'Booking confirmed: Quiz Night',
  recipients: ['guest@example.com'],
  date: new Date(),
  attachments: [{ contentType: 'text/calendar' }, { filename: 'booking.ics' }],
};

const mailboxPage = await startMailboxPage({ messages: [bookingMessage] });
after(mailboxPage.stop);

test('the page links only to attachments that have a filename', async () => {
  const response = await fetch(mailboxPage.url);
  const attachmentPaths = (await response.text()).match(/\/messages\/0\/attachments\/\d+/g);

  assert.deepEqual(attachmentPaths, ['/messages/0/attachments/1']);
});
