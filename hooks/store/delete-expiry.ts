import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { UNDO_WINDOW_MS } from '@/constants/limits';

import { commitDeletes } from './jobs';
import type { JobsState } from './stored-format';

/** Commits each pending delete at its `expiresAt`, or on rehydration if that time has passed. */
export function createDeleteExpiryMiddleware(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<{ jobs: JobsState }>();
  startListening({
    predicate: (_, state, previousState) =>
      state.jobs.pendingDeletes !== previousState.jobs.pendingDeletes,
    async effect(_, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      const { pendingDeletes } = getState().jobs;
      if (pendingDeletes.length === 0) return;

      const earliestExpiry = Math.min(...pendingDeletes.map(({ expiresAt }) => expiresAt));
      // Capped because the system clock may have been set back since `expiresAt` was stored.
      const delayMs = Math.min(earliestExpiry - Date.now(), UNDO_WINDOW_MS);
      if (delayMs > 0) await delay(delayMs);
      dispatch(commitDeletes(earliestExpiry));
    },
  });
  return middleware;
}
