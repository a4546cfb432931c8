import parseAddresses from 'nodemailer/lib/addressparser';
import { buildCalendarAttachment } from './calendarAttachment.js';
import { ACCOUNT_MESSAGE_BUILDERS } from './messages/accountMessages.js';
import { BOOKING_MESSAGE_BUILDERS } from './messages/bookingMessages.js';
import { getClubName, renderHtml, renderText } from './renderMessage.js';

const MESSAGE_BUILDERS = { ...ACCOUNT_MESSAGE_BUILDERS, ...BOOKING_MESSAGE_BUILDERS };

function getSender(mailFrom, club) {
  const [{ name, address }] = parseAddresses(mailFrom, { flatten: true });
  return { name: name || getClubName(club), address };
}

const buildUnsubscribeHeaders = (unsubscribeUrl) => ({
  'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
  'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
});

/** Converts the outbox row `mail` to a Nodemailer message. */
export function composeMail(mail, { club, event, settings, now }) {
  const { payload, createdAt } = mail;
  const message = {
    greeting: payload.guestName && `Hello ${payload.guestName},`,
    eventTitle: event?.title,
    ...MESSAGE_BUILDERS[mail.kind]({ event, payload, settings, now }),
  };
  const { subject, calendarAction, unsubscribeUrl } = message;
  const sender = getSender(settings.mailFrom, club);
  return {
    // The same on every attempt, so that a mailbox can discard a duplicate delivery.
    messageId: `<${mail.id}.${createdAt.getTime()}@${sender.address.split('@').at(-1)}>`,
    from: sender,
    to: { address: mail.recipient },
    replyTo: club.email || undefined,
    subject,
    text: renderText(message, club),
    html: renderHtml(message, club),
    icalEvent:
      calendarAction && buildCalendarAttachment(calendarAction, { mail, event, club, sender }),
    headers: unsubscribeUrl && buildUnsubscribeHeaders(unsubscribeUrl),
  };
}
