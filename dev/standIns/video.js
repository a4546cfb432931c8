// TODO: implement.
export const createVideoStandIn = () => ({});
