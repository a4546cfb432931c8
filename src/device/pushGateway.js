// TODO: implement.
export const pushGateway = {};
