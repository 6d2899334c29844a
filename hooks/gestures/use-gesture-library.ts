import { startTransition, useEffect, useState } from 'react';

import type { GestureLibrary } from './gesture-library';

/**
 * Loads Gesture Handler and Reanimated after the first render, because they are the app's slowest
 * modules to initialize. Undefined until then; every gesture also has an equivalent button.
 */
export function useGestureLibrary(): GestureLibrary | undefined {
  const [library, setLibrary] = useState<GestureLibrary>();
  useEffect(() => {
    import('./gesture-library')
      .then(({ gestureLibrary }) => startTransition(() => setLibrary(gestureLibrary)))
      .catch(console.warn);
  }, []);
  return library;
}
