import { router } from 'expo-router';
import { memo, type ReactNode, useCallback, useState } from 'react';

import { NO_MIDDLE_PIECES } from '@/constants/wording';
import type { Report, ResultTab } from '@/hooks/bend/report';
import { getResultLayout } from '@/hooks/result/result-layout';
import { usePieceView } from '@/hooks/result/use-piece-view';
import { useScreenSize } from '@/hooks/theme/use-screen-size';
import { useTextScale } from '@/hooks/theme/use-theme';

import { PlateCards } from '../plate/plate-cards';
import { TableBody } from '../table/table-body';
import { TableHeader } from '../table/table-header';
import { Card, getCardContentWidthPx } from '../ui/card';
import { EmptyState } from '../ui/empty-state';

import { PatternCard } from './pattern-card';
import type { ResultSlots } from './result-slots';
import { ResultTabs } from './result-tabs';
import { SingleColumnLayout } from './single-column-layout';
import { SummaryCard } from './summary-card';
import { TwoColumnLayout } from './two-column-layout';

interface ResultViewProps {
  jobId: string;
  report: Report;
  onTabChange: (tab: ResultTab) => void;
}

export const ResultView = memo(function ResultView({
  jobId,
  report,
  onTabChange,
}: ResultViewProps): ReactNode {
  const { mode, columnWidthPx, patternHeight } = getResultLayout(useScreenSize(), useTextScale());
  const pieceView = usePieceView(report, getCardContentWidthPx(columnWidthPx));
  const [selectedLines, setSelectedLines] = useState<Partial<Record<ResultTab, number>>>({});
  const selectedLine = selectedLines[report.tab];
  const selectLine = useCallback(
    (line: number) => setSelectedLines((lines) => ({ ...lines, [report.tab]: line })),
    [report.tab],
  );

  function renderBody(): ReactNode {
    if (report.tab === 'plate') return <PlateCards report={report} widthPx={columnWidthPx} />;
    if (!pieceView) {
      return (
        <Card>
          <EmptyState
            heading={NO_MIDDLE_PIECES}
            message="A single mitre is just its two end pieces."
          />
        </Card>
      );
    }
    return (
      <TableBody
        key={report.tab}
        {...pieceView}
        selectedLine={selectedLine}
        onSelectLine={selectLine}
      />
    );
  }

  const slots: ResultSlots = {
    tab: report.tab,
    summary: <SummaryCard report={report} widthPx={columnWidthPx} />,
    tabBar: <ResultTabs tab={report.tab} onChange={onTabChange} />,
    drawing: pieceView && (
      <PatternCard
        pattern={pieceView.pattern}
        widthPx={columnWidthPx}
        heightRange={patternHeight}
        selectedLine={selectedLine}
        onZoom={() => router.navigate(`/job/${jobId}/zoom?piece=${report.tab}`)}
      />
    ),
    tableHeader: pieceView && (
      <TableHeader columns={pieceView.table.columns} layout={pieceView.tableLayout} />
    ),
    body: renderBody(),
  };

  if (mode === 'twoColumn') return <TwoColumnLayout {...slots} />;
  return <SingleColumnLayout {...slots} isDrawingSticky={mode === 'tall'} />;
});
