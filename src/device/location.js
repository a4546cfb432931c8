// TODO: implement.
export const location = {};
