// TODO: implement.
export const printer = {};
