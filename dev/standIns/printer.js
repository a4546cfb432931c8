// TODO: implement.
export const createPrinterStandIn = () => ({});
