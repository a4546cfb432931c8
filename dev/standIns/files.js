// TODO: implement.
export const createFilesStandIn = () => ({});
