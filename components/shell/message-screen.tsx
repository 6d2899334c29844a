import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { ScrollColumn } from '../ui/scroll-column';

interface MessageScreenProps {
  heading: string;
  message: string;
  onExit?: () => void;
}

export function navigateHome(): void {
  router.dismissTo('/');
}

export function MessageScreen({
  heading,
  message,
  onExit = navigateHome,
}: MessageScreenProps): ReactNode {
  return (
    <Screen
      title="Mitreline"
      hasBackButton={false}
      actions={<Button label="Back to your bends" variant="primary" onPress={onExit} />}
    >
      <ScrollColumn>
        <EmptyState heading={heading} message={message} />
      </ScrollColumn>
    </Screen>
  );
}
