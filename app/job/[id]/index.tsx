import type { ReactNode } from 'react';

import { MissingJobScreen } from '@/components/jobs/missing-job-screen';
import { ResultScreen } from '@/components/result/result-screen';
import { useRouteJob } from '@/hooks/store/use-store';

export default function ResultRoute(): ReactNode {
  const job = useRouteJob();
  // The key resets the tab, scroll offset and selected line when the job is edited.
  return job ? <ResultScreen key={job.updatedAt} job={job} /> : <MissingJobScreen />;
}
