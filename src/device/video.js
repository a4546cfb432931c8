// TODO: implement.
export const video = {};
