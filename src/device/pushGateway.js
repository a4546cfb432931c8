/** The PushGateway interface. No push vendor is used, so this one registers and sends nothing. */
export const pushGateway = {
  /** Resolves to this phone's push token, or null when it has none. */
  register: async () => null,

  unregister: async () => {},

  /** Calls `handler({ eventId })` when a notification is opened. Returns an unsubscribe function. */
  onNotification: (_handler) => () => {},
};
