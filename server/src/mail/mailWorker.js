import { setTimeout as sleep } from 'node:timers/promises';
import { startBackgroundLoop } from '../backgroundLoop.js';
import { getClub } from '../club/club.queries.js';
import { findEvent } from '../events/events.queries.js';
import { composeMail } from './composeMail.js';
import { claimDueMail, deleteMail, recordMailFailure, renewLease } from './delivery.queries.js';
import { SMTP_CONNECTION_COUNT } from './mailer.js';

const POLL_INTERVAL_MS = 1000;
const OUTAGE_PAUSE_MS = 200;
const LEASE_SECONDS = 15;
const LEASE_RENEWAL_MS = 5000;
const MAX_RETRY_SECONDS = 60;

/** Null for a 5xx reply to this recipient or message, which a retry would only repeat. */
function getRetrySeconds(error, attemptCount) {
  const isRejected = error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);
  return isRejected ? null : Math.min(2 ** (attemptCount - 1), MAX_RETRY_SECONDS);
}

/** Sends the outbox, at least once for each mail. Any number of workers can share a database. */
export function startMailWorker({ db, mailer, clock, settings, logger }) {
  async function sendMail(mail) {
    const club = await getClub(db);
    const event = mail.eventId && (await findEvent(db, mail.eventId));
    const message = composeMail(mail, { club, event, settings, now: clock.now() });
    // Without renewal, another worker would duplicate a mail that a slow server is accepting.
    const renewalTimer = setInterval(() => {
      renewLease(db, mail.id, LEASE_SECONDS).catch((error) => {
        logger.warn({ mailId: mail.id }, `lease renewal failed: ${error.message}`);
      });
    }, LEASE_RENEWAL_MS);
    try {
      await mailer.sendMail(message);
    } finally {
      clearInterval(renewalTimer);
    }
  }

  /** Returns whether the mail left the outbox. */
  async function attemptDelivery(mail) {
    try {
      if (!mail.isObsolete) await sendMail(mail);
      await deleteMail(db, mail.id);
      return true;
    } catch (error) {
      // The text of an SMTP reply often quotes the recipient, so the log gets only its code.
      const cause = error.responseCode
        ? `${error.responseCode} to ${error.command}`
        : error.message;
      logger.warn({ mailId: mail.id, kind: mail.kind }, `mail delivery failed: ${cause}`);
      const retrySeconds = getRetrySeconds(error, mail.attemptCount);
      await recordMailFailure(db, mail.id, { message: error.message, retrySeconds });
      return false;
    }
  }

  async function deliverBatch() {
    const mails = await claimDueMail(db, {
      limit: SMTP_CONNECTION_COUNT,
      leaseSeconds: LEASE_SECONDS,
    });
    if (mails.length === 0) return false;
    const results = await Promise.all(mails.map(attemptDelivery));
    // During an outage, a long backlog must not become a busy loop of connection attempts.
    if (!results.includes(true)) await sleep(OUTAGE_PAUSE_MS);
    return true;
  }

  return startBackgroundLoop({
    name: 'mail worker',
    intervalMs: POLL_INTERVAL_MS,
    runTask: deliverBatch,
    logger,
  });
}
