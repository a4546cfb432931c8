// TODO: implement.
const RoundsProvider = ({ children }) => children;

export default RoundsProvider;
