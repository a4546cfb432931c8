import { omitEqualFields } from '../helpers/record.helper.js';
import { attemptsReducer } from './attempts.reducer.js';

const SIGNED_OUT_GUEST = {
  isLoading: false,
  token: null,
  profile: {
    userId: null,
    name: '',
    email: '',
    phone: null,
    handicapIndex: null,
    notifyEvents: false,
    pushToken: null,
  },
  unsyncedChanges: {},
  attempts: [],
};

export const INITIAL_GUEST = { ...SIGNED_OUT_GUEST, isLoading: true };

/** A draft is matched to an account by e-mail address, or by name when it has no address. */
function isDraftOfAccount(draft, account) {
  if (draft.email) return draft.email === account.email;
  return !draft.name || !account.name || draft.name === account.name;
}

/** The account's fields, under the edits that it has yet to receive. Another guest's are dropped. */
function mergeAccount(guest, account) {
  const { unsyncedChanges, attempts } = isDraftOfAccount(guest.profile, account)
    ? guest
    : SIGNED_OUT_GUEST;
  return { ...guest, profile: { ...account, ...unsyncedChanges }, unsyncedChanges, attempts };
}

function editProfile(guest, changes) {
  const editedFields = omitEqualFields(changes, guest.profile);
  // The address identifies the account, so it is never sent as a change.
  const { email, ...syncableChanges } = editedFields;
  // After a session expires, a new address means a new guest, who keeps only what they typed.
  const isNewGuest = email !== undefined && guest.profile.userId !== null;
  if (isNewGuest) return editProfile(SIGNED_OUT_GUEST, editedFields);
  return {
    ...guest,
    profile: { ...guest.profile, ...changes },
    unsyncedChanges: { ...guest.unsyncedChanges, ...syncableChanges },
  };
}

export function guestReducer(guest, action) {
  switch (action.type) {
    case 'loaded': {
      const stored = { ...SIGNED_OUT_GUEST, ...action.stored };
      return { ...stored, token: action.token, attempts: attemptsReducer(stored.attempts, action) };
    }
    case 'profileEdited':
      return editProfile(guest, action.changes);
    case 'accountFetched':
      return { ...mergeAccount(guest, action.account), token: action.token };
    case 'changesSynced':
      return { ...guest, unsyncedChanges: omitEqualFields(guest.unsyncedChanges, action.changes) };
    case 'sessionExpired':
      return { ...guest, token: null };
    case 'draftDiscarded':
    case 'signedOut':
      return SIGNED_OUT_GUEST;
    default:
      return { ...guest, attempts: attemptsReducer(guest.attempts, action) };
  }
}

export const hasUnsyncedChanges = (guest) => Object.keys(guest.unsyncedChanges).length > 0;
