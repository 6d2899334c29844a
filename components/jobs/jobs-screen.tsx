import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useJobActions } from '@/hooks/store/use-job-actions';

import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';

import { JobDialog } from './job-dialog';
import { JobList } from './job-list';
import { UndoToasts } from './undo-toasts';

export function JobsScreen(): ReactNode {
  const { actions, dialog } = useJobActions();
  return (
    <Screen
      title="Mitreline"
      hasBackButton={false}
      headerRight={
        <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
      }
      actions={
        <Button
          testID="new-bend"
          label="New bend"
          variant="primary"
          onPress={() => router.navigate('/new')}
        />
      }
    >
      <JobList actions={actions} />
      <UndoToasts />
      {dialog && <JobDialog {...dialog} actions={actions} />}
    </Screen>
  );
}
