import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';

import { UNDO_WINDOW_MS } from '@/constants/limits';

import { defaultName, tidyName } from '../bend/job-name';
import type { Bend } from '../bend/schema';

import { type BendJob, JOBS_FORMAT, type JobsState, type PendingDelete } from './stored-format';

/** Filters the original array: iterating the Immer draft would create a proxy for every job. */
function omitJobs(draft: JobsState, ids: string[]): BendJob[] {
  return original(draft).jobs.filter(({ id }) => !ids.includes(id));
}

function compareNewestFirst(a: BendJob, b: BendJob): number {
  if (a.updatedAt === b.updatedAt) return 0;
  return a.updatedAt > b.updatedAt ? -1 : 1;
}

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState: JOBS_FORMAT.initialState,
  reducers: {
    /** Creates a job, or updates `existingJob` if given. */
    saveJob: {
      prepare(bend: Bend, name: string, existingJob?: BendJob) {
        const now = new Date();
        const job: BendJob = {
          ...bend,
          id: existingJob?.id ?? createUuid(),
          name: tidyName(name) || defaultName(now),
          createdAt: existingJob?.createdAt ?? now.toISOString(),
          updatedAt: now.toISOString(),
        };
        return { payload: job };
      },
      reducer(state, { payload: job }: PayloadAction<BendJob>) {
        state.jobs = [job, ...omitJobs(state, [job.id])];
      },
    },
    /** A soft delete: the job remains in `jobs`, and in storage, until `commitDeletes`. */
    deleteJob: {
      prepare: (jobId: string) => ({ payload: { jobId, expiresAt: Date.now() + UNDO_WINDOW_MS } }),
      reducer(state, { payload }: PayloadAction<PendingDelete>) {
        if (state.pendingDeletes.some(({ jobId }) => jobId === payload.jobId)) return;
        state.pendingDeletes.push(payload);
      },
    },
    undoDelete(state, { payload: id }: PayloadAction<string>) {
      state.pendingDeletes = state.pendingDeletes.filter(({ jobId }) => jobId !== id);
    },
    commitDeletes(state, { payload: cutoffTime }: PayloadAction<number>) {
      const expired = state.pendingDeletes.filter(({ expiresAt }) => expiresAt <= cutoffTime);
      const expiredIds = expired.map(({ jobId }) => jobId);
      state.jobs = omitJobs(state, expiredIds);
      state.pendingDeletes = state.pendingDeletes.filter(({ expiresAt }) => expiresAt > cutoffTime);
    },
  },
  selectors: {
    selectListedJobs: createSelector([(state: JobsState) => state], ({ jobs, pendingDeletes }) =>
      jobs
        .filter(({ id }) => pendingDeletes.every(({ jobId }) => jobId !== id))
        .sort(compareNewestFirst),
    ),
    selectDeletedJobs: createSelector([(state: JobsState) => state], ({ jobs, pendingDeletes }) =>
      pendingDeletes.flatMap(({ jobId }) => jobs.find(({ id }) => id === jobId) ?? []),
    ),
  },
});

export const { saveJob, deleteJob, undoDelete, commitDeletes } = jobsSlice.actions;
export const { selectListedJobs, selectDeletedJobs } = jobsSlice.selectors;
