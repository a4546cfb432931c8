import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE } from '../../../common/limits.js';
import { Problem } from '../http/problem.js';
import { queueSignInCode } from '../mail/outbox.queries.js';
import { recordGuess, replaceSignInCode } from './auth.queries.js';
import { computeHmac, encryptText } from './secrets.js';
import { createSignInLimits } from './signInLimits.js';

const MAX_GUESSES = 5;
const CODE_LIFETIME_MS = SIGN_IN_CODE.lifetimeMinutes * 60_000;

const createCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE.length)).padStart(SIGN_IN_CODE.length, '0');

/** E-mailed one-time codes. `audience` is 'guest' or 'staff'; a code is valid only for its own. */
export function createSignInCodes({ db, clock, settings: { secretKey } }, audience) {
  const limits = createSignInLimits(db);
  const computeAddressHmac = (email) => computeHmac(secretKey, 'address', audience, email);
  const computeCodeHmac = (email, code) => computeHmac(secretKey, 'code', audience, email, code);

  /** An unknown address gets no code but the same limits, so the response reveals nothing. */
  async function sendCode({ email, ipAddress, isKnownAddress = true }) {
    const addressHmac = computeAddressHmac(email);
    const ipKey = computeHmac(secretKey, 'ip', ipAddress);
    await limits.countCodeRequest({ ipKey, addressKey: addressHmac });
    if (!isKnownAddress) return;

    const code = createCode();
    const codeHmac = computeCodeHmac(email, code);
    const encryptedCode = encryptText(secretKey, code);
    const expiresAt = new Date(clock.now().getTime() + CODE_LIFETIME_MS);
    await db.runTransaction(async (transaction) => {
      await replaceSignInCode(transaction, { addressHmac, codeHmac, expiresAt });
      await queueSignInCode(transaction, email, { audience, encryptedCode });
    });
  }

  async function verifyCode({ email, code }) {
    const addressHmac = computeAddressHmac(email);
    const isCorrect = await recordGuess(db, {
      addressHmac,
      codeHmac: computeCodeHmac(email, code),
      maxGuesses: MAX_GUESSES,
      now: clock.now(),
    });
    if (!isCorrect) throw new Problem('code_invalid');
    // A code for a second device is not a resend.
    await limits.resetResendLimit(addressHmac);
  }

  return { sendCode, verifyCode };
}
