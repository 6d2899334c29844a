import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';

import { copyName } from '../bend/job-name';

import { deleteJob, saveJob } from './jobs';
import type { BendJob } from './stored-format';

export interface JobDialogState {
  kind: 'menu' | 'confirmDelete';
  job: BendJob;
}

export interface JobActions {
  openMenu: (job: BendJob) => void;
  duplicateJob: (job: BendJob) => void;
  requestDelete: (job: BendJob) => void;
  confirmDelete: (job: BendJob) => void;
  closeDialog: () => void;
}

/** The jobs list's actions and its open dialog. `actions` is referentially stable. */
export function useJobActions(): { actions: JobActions; dialog?: JobDialogState } {
  const dispatch = useDispatch();
  const [dialog, setDialog] = useState<JobDialogState>();

  const actions = useMemo<JobActions>(
    () => ({
      openMenu: (job) => setDialog({ kind: 'menu', job }),
      requestDelete: (job) => setDialog({ kind: 'confirmDelete', job }),
      closeDialog: () => setDialog(undefined),
      duplicateJob(job) {
        setDialog(undefined);
        dispatch(saveJob(job, copyName(job.name)));
      },
      confirmDelete(job) {
        setDialog(undefined);
        dispatch(deleteJob(job.id));
      },
    }),
    [dispatch],
  );
  return { actions, dialog };
}
