// TODO: implement.
const GuestProvider = ({ children }) => children;

export default GuestProvider;
