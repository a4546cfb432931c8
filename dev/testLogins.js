// There are no passwords or fixed codes: each sign-in mails a code to the dev mailbox.
export const TEST_LOGINS = {
  guest: { email: 'guest@example.com' },
  staff: { email: 'staff@example.com', name: 'Ruth Mackie' },
};
