// TODO: implement.
export const startPrintServer = async ({ port = 0 } = {}) => ({
  url: `http://127.0.0.1:${port}`,
  stop: async () => {},
});
