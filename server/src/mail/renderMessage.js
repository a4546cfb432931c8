// A message is { heading, paragraphs } with an optional greeting, highlight { label, value },
// eventTitle with details, closing, unsubscribeUrl, isCancellation and submitLabel.
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { colors } from '../../../common/palette.js';

const eta = new Eta({ views: fileURLToPath(new URL('templates', import.meta.url)), cache: true });

const listShownDetails = ({ details = [] }) => details.filter(([, value]) => value);

const listContactLines = ({ name, address, phone, email }) =>
  [name, address, [phone, email].filter(Boolean).join(' · ')].filter(Boolean);

/** A club has no name until it is set up, but its first staff already need sign-in codes. */
export const getClubName = (club) => club.name || 'Marram';

export function renderHtml(message, club) {
  return eta.render('message', {
    ...message,
    details: listShownDetails(message),
    clubName: getClubName(club),
    contactLines: listContactLines(club),
    colors,
  });
}

export function renderText(message, club) {
  const { highlight, eventTitle, unsubscribeUrl } = message;
  const detailLines = listShownDetails(message).map(([label, value]) => `${label}: ${value}`);
  const blocks = [
    message.heading,
    message.greeting,
    ...message.paragraphs,
    highlight && `${highlight.label}: ${highlight.value}`,
    eventTitle && [eventTitle, ...detailLines].join('\n'),
    message.closing,
    listContactLines(club).join('\n'),
    unsubscribeUrl && `Unsubscribe from event announcements:\n${unsubscribeUrl}`,
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
