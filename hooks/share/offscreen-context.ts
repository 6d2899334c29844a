import { createContext, use } from 'react';

/** True inside the view rendered for PNG capture. */
export const OffscreenContext = createContext(false);

/** Returns `testID`, or undefined off screen, where it would duplicate the visible element's. */
export function useOnscreenTestId(testID?: string): string | undefined {
  return use(OffscreenContext) ? undefined : testID;
}
