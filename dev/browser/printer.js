// TODO: implement.
export const createBrowserPrinter = (_options) => ({});
