import { createContext } from 'react';

/** Scrolls the result so that `offsetPx` from the top of the table body is below the header. */
export const BodyScrollContext = createContext<((offsetPx: number) => void) | undefined>(undefined);
