// TODO: implement.
export const files = {};
