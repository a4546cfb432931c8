// TODO: implement.
export const addDemoHistory = (_options, { storage }) => storage;
