import { createContext } from 'react';

/** True from the first time that Title Detail is scrolled. */
export const HasScrolledContext = createContext(false);
