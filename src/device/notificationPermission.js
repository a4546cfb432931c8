// TODO: implement.
export const notificationPermission = {};
