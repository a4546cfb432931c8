const SESSION = { fields: ['token'] };
const PROFILE = { fields: ['userId', 'name', 'email', 'notifyEvents'] };

export const createAccountApi = (sendRequest) => ({
  requestCode: (email) => sendRequest({ method: 'POST', path: '/auth/code', body: { email } }),

  verifyCode: (email, code) =>
    sendRequest({ method: 'POST', path: '/auth/verify', body: { email, code }, expected: SESSION }),

  deleteSession: (token) => sendRequest({ method: 'DELETE', path: '/auth/session', token }),

  getProfile: (token) => sendRequest({ path: '/profile', token, expected: PROFILE }),

  updateProfile: (token, changes) =>
    sendRequest({ method: 'PUT', path: '/profile', token, body: changes, expected: PROFILE }),

  deleteProfile: (token) => sendRequest({ method: 'DELETE', path: '/profile', token }),
});
