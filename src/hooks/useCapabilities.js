import { useContext } from 'react';
import { CapabilitiesContext } from '../context/Capabilities.context.js';

/** What the entry handed to App. For hooks and providers; screens go through those. */
const useCapabilities = () => useContext(CapabilitiesContext);

export default useCapabilities;
