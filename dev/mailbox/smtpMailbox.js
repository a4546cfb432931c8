import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A loopback SMTP server that keeps each parsed message in `messages` and relays nothing. */
export async function startSmtpMailbox({ port = 0, messages = [] } = {}) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onData(stream, session, callback) {
      simpleParser(stream).then((message) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        messages.push({ ...message, recipients });
        callback();
      }, callback);
    },
  });
  // A sender that is killed mid-session resets its socket, which is not a mailbox failure.
  smtpServer.on('error', () => {});
  const server = smtpServer.listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    port: server.address().port,
    url: `smtp://127.0.0.1:${server.address().port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
