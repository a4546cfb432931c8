// TODO: implement.
export const createLocationStandIn = () => ({});
