// TODO: implement.
export const keepAwake = {};
