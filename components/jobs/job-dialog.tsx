import type { ReactNode } from 'react';

import type { JobActions, JobDialogState } from '@/hooks/store/use-job-actions';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';

/** Both kinds render the same `Dialog` instance: iOS cannot present a modal while another closes. */
export function JobDialog({
  kind,
  job,
  actions,
}: JobDialogState & { actions: JobActions }): ReactNode {
  if (kind === 'confirmDelete') {
    return (
      <Dialog title="Delete this bend?" message={job.name} onDismiss={actions.closeDialog}>
        <Button label="Cancel" onPress={actions.closeDialog} />
        <Button label="Delete" variant="destructive" onPress={() => actions.confirmDelete(job)} />
      </Dialog>
    );
  }
  return (
    <Dialog title={job.name} buttonLayout="column" onDismiss={actions.closeDialog}>
      <Button label="Duplicate" variant="primary" onPress={() => actions.duplicateJob(job)} />
      <Button label="Delete" variant="destructive" onPress={() => actions.requestDelete(job)} />
      <Button label="Cancel" onPress={actions.closeDialog} />
    </Dialog>
  );
}
