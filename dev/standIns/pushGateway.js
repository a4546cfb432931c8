// TODO: implement.
export const createPushGatewayStandIn = () => ({});
