import { createTransport } from 'nodemailer';

export const SMTP_CONNECTION_COUNT = 2;

export function createMailer({ smtpUrl }) {
  return createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: SMTP_CONNECTION_COUNT,
    // The outbox retries, so the pool must report a dropped connection and not requeue.
    maxRequeues: 0,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
}
