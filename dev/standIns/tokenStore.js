const TOKEN_KEY = 'dev:sessionToken';

/** Keeps the session token in plain `storage`. */
export const createTokenStoreStandIn = (storage) => ({
  getToken: () => storage.getItem(TOKEN_KEY),
  setToken: (token) => storage.setItem(TOKEN_KEY, token),
  clearToken: () => storage.removeItem(TOKEN_KEY),
});
