import type { ReactNode } from 'react';

import { InputScreen } from '@/components/form/input-screen';

export default function NewJobRoute(): ReactNode {
  return <InputScreen />;
}
