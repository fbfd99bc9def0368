import { createContext } from 'react';

/** Whether the app lock currently covers this part of the tree. */
export const CoverContext = createContext(false);
