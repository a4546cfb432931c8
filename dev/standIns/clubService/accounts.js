import { emailSchema } from '../../../common/fields.schema.js';
import { SIGN_IN_CODE } from '../../../common/limits.js';
import { profileSchema } from '../../../common/profile.schema.js';
import { createProblem, parseInput } from './problem.js';
import { createRandomId, createRandomText } from './randomText.js';

const MAX_WRONG_GUESSES = 5;

const createProfile = (email) => ({
  userId: createRandomId(),
  name: '',
  email,
  phone: null,
  handicapIndex: null,
  notifyEvents: false,
  pushToken: null,
});

/** Sign-in codes, sessions and profiles. */
export function createAccounts({ clock, onCode }) {
  const codesByEmail = new Map();
  const profilesByEmail = new Map();
  const profilesByToken = new Map();

  function getProfile(token) {
    const profile = profilesByToken.get(token);
    const isDeleted = profilesByEmail.get(profile?.email) !== profile;
    if (!profile || isDeleted) throw createProblem('unauthenticated');
    return profile;
  }

  function requestCode(address) {
    const email = parseInput(emailSchema, address);
    const previous = codesByEmail.get(email);
    const elapsedSeconds = previous ? (clock.now() - previous.sentAt) / 1000 : Infinity;
    const retryAfterSeconds = Math.ceil(SIGN_IN_CODE.resendSeconds - elapsedSeconds);
    if (retryAfterSeconds > 0) throw createProblem('rate_limited', { retryAfterSeconds });

    const code = createRandomText('0123456789', SIGN_IN_CODE.length);
    codesByEmail.set(email, { code, sentAt: clock.now(), guessesLeft: MAX_WRONG_GUESSES });
    onCode({ email, code });
  }

  function verifyCode(address, code) {
    const email = parseInput(emailSchema, address);
    const issued = codesByEmail.get(email);
    const isUsable =
      issued?.guessesLeft > 0 &&
      clock.now() - issued.sentAt < SIGN_IN_CODE.lifetimeMinutes * 60_000;
    if (!isUsable) throw createProblem('code_invalid');
    if (issued.code !== code) {
      issued.guessesLeft -= 1;
      throw createProblem('code_invalid');
    }

    codesByEmail.delete(email);
    if (!profilesByEmail.has(email)) profilesByEmail.set(email, createProfile(email));
    const token = createRandomId();
    profilesByToken.set(token, profilesByEmail.get(email));
    return { token };
  }

  return {
    requestCode,
    verifyCode,
    getProfile,
    updateProfile: (token, changes) =>
      Object.assign(getProfile(token), parseInput(profileSchema.partial(), changes)),
    deleteSession(token) {
      if (!profilesByToken.delete(token)) throw createProblem('unauthenticated');
    },
    deleteProfile(token) {
      profilesByEmail.delete(getProfile(token).email);
    },
  };
}
