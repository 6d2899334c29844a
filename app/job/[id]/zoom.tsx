import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingJobScreen } from '@/components/jobs/missing-job-screen';
import { ZoomScreen } from '@/components/zoom/zoom-screen';
import { useRouteJob } from '@/hooks/store/use-store';

export default function ZoomRoute(): ReactNode {
  const job = useRouteJob();
  const params = useLocalSearchParams<{ piece?: string }>();
  if (!job) return <MissingJobScreen />;

  return <ZoomScreen job={job} requestedPiece={params.piece === 'middle' ? 'middle' : 'end'} />;
}
