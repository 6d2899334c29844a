import { type ErrorBoundaryProps, router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/hooks/services/use-services';
import { useAppSelector } from '@/hooks/store/use-store';

import { MessageScreen, navigateHome } from './message-screen';

/** Replaces a screen that threw during rendering. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices();
  const isReportingEnabled = useAppSelector((state) => state.settings.crashReporting);

  useEffect(() => {
    if (isReportingEnabled) crashReporter?.report(error);
  }, [crashReporter, error, isReportingEnabled]);

  function handleExit(): void {
    // With no back target, the failed screen is the jobs list itself.
    if (router.canGoBack()) navigateHome();
    else retry();
  }

  return (
    <MessageScreen
      heading="Something went wrong"
      message="This screen could not be shown. Your saved bends are not affected."
      onExit={handleExit}
    />
  );
}
