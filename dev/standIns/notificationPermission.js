/** A permission whose prompt is answered with `promptResult`. `setStatus` acts as Settings does. */
export function createNotificationPermissionStandIn({ promptResult = 'granted' } = {}) {
  let status = 'undetermined';
  return {
    getStatus: async () => status,
    async requestPermission() {
      if (status === 'undetermined') status = promptResult;
      return status;
    },

    setStatus(nextStatus) {
      status = nextStatus;
    },
  };
}
