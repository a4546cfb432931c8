// TODO: implement.
export const calendar = {};
