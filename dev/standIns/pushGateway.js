export const TEST_PUSH_TOKEN = 'test-push-token';

/** A PushGateway with a fixed token. `emitNotification({ eventId })` calls its handlers. */
export function createPushGatewayStandIn() {
  const handlers = new Set();
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
      return TEST_PUSH_TOKEN;
    },
    async unregister() {
      isRegistered = false;
    },
    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    isRegistered: () => isRegistered,
    emitNotification: (notification) =>
      Promise.all([...handlers].map((handler) => handler(notification))),
  };
}
