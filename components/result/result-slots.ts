import type { ReactNode } from 'react';

import type { ResultTab } from '@/hooks/bend/report';

/** The parts of a result, for a layout component to arrange. */
export interface ResultSlots {
  /** A change of tab resets the scroll offset. */
  tab: ResultTab;
  summary: ReactNode;
  tabBar: ReactNode;
  drawing?: ReactNode;
  tableHeader?: ReactNode;
  body: ReactNode;
}
