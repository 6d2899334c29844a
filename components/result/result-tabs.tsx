import { memo, type ReactNode } from 'react';

import { TAB_TITLES } from '@/constants/wording';
import type { ResultTab } from '@/hooks/bend/report';

import { SegmentedControl } from '../ui/segmented-control';

const TAB_SEGMENTS = (['end', 'middle', 'plate'] as const).map((value) => ({
  value,
  label: TAB_TITLES[value],
  testID: `tab-${value}`,
}));

interface ResultTabsProps {
  tab: ResultTab;
  onChange: (tab: ResultTab) => void;
}

export const ResultTabs = memo(function ResultTabs({ tab, onChange }: ResultTabsProps): ReactNode {
  return (
    <SegmentedControl
      label="Result"
      segmentRole="tab"
      segments={TAB_SEGMENTS}
      value={tab}
      onChange={onChange}
      isInStickyHeader
    />
  );
});
