import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { SIGN_IN_CODE } from '../../../common/limits.js';
import { Problem } from '../http/problem.js';

const HOUR_SECONDS = 3600;

async function consumePoint(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    const detail = `Too many sign-in codes were requested. Try again in ${retryAfterSeconds} seconds.`;
    throw new Problem('rate_limited', detail, { retryAfterSeconds });
  }
}

/** Limits on sending sign-in codes. The counters are in PostgreSQL, so all processes share them. */
export function createSignInLimits(db) {
  const createLimiter = (options) =>
    new RateLimiterPostgres({
      storeClient: db,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      ...options,
    });
  // Loose, because everyone on the clubhouse Wi-Fi shares one IP address.
  const ipLimiter = createLimiter({ keyPrefix: 'ip', points: 300, duration: HOUR_SECONDS });
  const hourlyLimiter = createLimiter({ keyPrefix: 'hourly', points: 5, duration: HOUR_SECONDS });
  const resendLimiter = createLimiter({
    keyPrefix: 'resend',
    points: 1,
    duration: SIGN_IN_CODE.resendSeconds,
  });

  return {
    /** Throws `rate_limited`. A refused resend does not count towards the hourly limit. */
    async countCodeRequest({ ipKey, addressKey }) {
      await consumePoint(ipLimiter, ipKey);
      await consumePoint(resendLimiter, addressKey);
      try {
        await consumePoint(hourlyLimiter, addressKey);
      } catch (error) {
        // No code is sent, so the next refusal must report the hourly wait and not a minute.
        await resendLimiter.delete(addressKey);
        throw error;
      }
    },

    resetResendLimit: (addressKey) => resendLimiter.delete(addressKey),
  };
}
