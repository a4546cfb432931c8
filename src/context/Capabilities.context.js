import { createContext } from 'react';

export const CapabilitiesContext = createContext(null);
