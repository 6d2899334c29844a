import type { ReactNode } from 'react';

import { InputScreen } from '@/components/form/input-screen';
import { MissingJobScreen } from '@/components/jobs/missing-job-screen';
import { useRouteJob } from '@/hooks/store/use-store';

export default function EditJobRoute(): ReactNode {
  const job = useRouteJob();
  return job ? <InputScreen job={job} /> : <MissingJobScreen />;
}
