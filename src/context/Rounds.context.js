import { createContext } from 'react';

export const RoundsContext = createContext(null);
