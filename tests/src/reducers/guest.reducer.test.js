import { guestReducer, INITIAL_GUEST } from '../../../src/reducers/guest.reducer.js';

const ACCOUNT = {
  ...INITIAL_GUEST.profile,
  userId: 'user-1',
  name: 'Alex',
  email: 'alex@example.com',
};
const OTHER_ACCOUNT = { ...ACCOUNT, userId: 'user-2', name: 'Priya', email: 'priya@example.com' };
const START_ATTEMPT = {
  type: 'attemptStarted',
  request: { eventId: 'supper', idempotencyKey: 'key-1' },
};

const reduceActions = (...actions) => actions.reduce(guestReducer, INITIAL_GUEST);
const editProfile = (changes) => ({ type: 'profileEdited', changes });
const fetchAccount = (account) => ({ type: 'accountFetched', account, token: 'token' });

test.each([
  [{ email: 'alex@example.com', name: 'Al' }, 9],
  [{ name: 'Alex' }, 9],
  [{ email: 'priya@example.com', name: 'Alex' }, null],
  [{ name: 'Priya' }, null],
])('signing in as Alex over a draft of %j gives a handicap index of %j', (draft, expected) => {
  const guest = reduceActions(editProfile({ ...draft, handicapIndex: 9 }), fetchAccount(ACCOUNT));
  expect(guest.profile.handicapIndex).toBe(expected);
});

test("a draft's untouched fields do not erase the account's", () => {
  const draft = { name: '', email: ACCOUNT.email, phone: null };
  const account = { ...ACCOUNT, phone: '01632 960001' };
  expect(reduceActions(editProfile(draft), fetchAccount(account)).profile).toEqual(account);
});

test('an edit made during an upload stays unsynced', () => {
  const guest = reduceActions(
    editProfile({ name: 'Al', handicapIndex: 9 }),
    editProfile({ handicapIndex: 8 }),
    { type: 'changesSynced', changes: { name: 'Al', handicapIndex: 9 } },
  );
  expect(guest.unsyncedChanges).toEqual({ handicapIndex: 8 });
});

test.each([
  ['the same guest keeps', ACCOUNT, 1],
  ['another guest does not get', OTHER_ACCOUNT, 0],
])('after a session expires, %s its attempts', (_description, account, expectedCount) => {
  const guest = reduceActions(
    fetchAccount(ACCOUNT),
    START_ATTEMPT,
    { type: 'sessionExpired' },
    fetchAccount(account),
  );
  expect(guest.attempts).toHaveLength(expectedCount);
});

test("typing another address over an expired session drops the first guest's data", () => {
  const guest = reduceActions(
    fetchAccount(ACCOUNT),
    editProfile({ phone: '01632 960001' }),
    START_ATTEMPT,
    { type: 'sessionExpired' },
    editProfile({ name: 'Priya', email: OTHER_ACCOUNT.email, phone: '01632 960001' }),
    fetchAccount(OTHER_ACCOUNT),
  );
  expect(guest).toMatchObject({ profile: OTHER_ACCOUNT, attempts: [] });
});

test('an attempt that was being sent when the app stopped loads as unconfirmed', () => {
  const { attempts } = reduceActions(START_ATTEMPT);
  const guest = reduceActions({ type: 'loaded', stored: { attempts }, token: 'token' });
  expect(guest.attempts).toMatchObject([{ idempotencyKey: 'key-1', status: 'unconfirmed' }]);
});
