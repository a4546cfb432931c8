import { Eta } from 'eta';
import express from 'express';
import { colors } from '../../common/palette.js';
import { startHttpServer } from '../httpServer.js';

const VISIBLE_MESSAGE_COUNT = 100;
const eta = new Eta({ views: import.meta.dirname });

const summariseMessage = ({ subject, recipients, date, text, attachments }, index) => ({
  index,
  subject,
  recipients: recipients.join(', '),
  time: date.toLocaleTimeString('en-GB'),
  code: /\bcode\b/i.test(subject) ? text.match(/\b\d{6}\b/)?.[0] : null,
  // A calendar entry also arrives as an inline text/calendar part, which has no filename.
  files: attachments
    .map(({ filename }, attachmentIndex) => ({ filename, attachmentIndex }))
    .filter(({ filename }) => filename),
});

/** Serves a page that lists `messages`, newest first, with each sign-in code in large type. */
export function startMailboxPage({ port, messages }) {
  const app = express();
  app.get('/', (request, response) => {
    const summaries = messages.map(summariseMessage).slice(-VISIBLE_MESSAGE_COUNT).reverse();
    response.send(eta.render('mailboxPage', { summaries, colors }));
  });
  app.get('/messages/:index', (request, response, next) => {
    const message = messages[Number(request.params.index)];
    if (!message) return next();
    response.send(message.html || message.textAsHtml);
  });
  app.get('/messages/:index/attachments/:attachmentIndex', ({ params }, response, next) => {
    const attachment = messages[Number(params.index)]?.attachments[Number(params.attachmentIndex)];
    if (!attachment) return next();
    response.attachment(attachment.filename).send(attachment.content);
  });
  return startHttpServer(app, { port });
}
