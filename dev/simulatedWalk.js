// TODO: implement.
export const createSimulatedWalk = (_options, { location }) => location;
