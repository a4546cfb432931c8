// TODO: implement.
export const createNotificationPermissionStandIn = () => ({});
