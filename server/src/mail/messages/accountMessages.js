import { SIGN_IN_CODE } from '../../../../common/limits.js';
import { decryptText } from '../../auth/secrets.js';
import { formatDateTime } from '../../events/eventText.js';
import { buildUnsubscribeUrl } from '../unsubscribeLink.js';
import { listEventDetails, splitParagraphs } from './messageParts.js';

export const ACCOUNT_MESSAGE_BUILDERS = {
  sign_in_code({ payload, settings }) {
    const code = decryptText(settings.secretKey, payload.encryptedCode);
    const codeName = payload.audience === 'staff' ? 'staff sign-in code' : 'sign-in code';
    const destination = payload.audience === 'staff' ? 'the staff console' : 'the app';
    return {
      subject: `${code} is your ${codeName}`,
      heading: `Your ${codeName}`,
      paragraphs: [
        `Enter this code in ${destination}. It works once, for ${SIGN_IN_CODE.lifetimeMinutes} minutes.`,
      ],
      highlight: { label: 'Code', value: code },
      closing: "If you didn't ask for it, you can ignore this e-mail.",
    };
  },

  announcement: ({ event, payload, settings }) => ({
    subject: `New event: ${event.title}`,
    heading: "You're invited",
    paragraphs: [`Join us for ${event.title}.`, ...splitParagraphs(event.description)],
    details: listEventDetails(event),
    closing: `Book under Events in the app by ${formatDateTime(event.bookingCutoff, event.timeZone)}.`,
    unsubscribeUrl: buildUnsubscribeUrl(settings, payload.guestId),
  }),
};
