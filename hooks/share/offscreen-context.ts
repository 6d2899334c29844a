import { createContext } from 'react';

/** True inside the view rendered for PNG capture, which must not duplicate the screen's test IDs. */
export const OffscreenContext = createContext(false);
