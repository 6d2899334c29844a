import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { BodyScrollContext } from '@/hooks/result/body-scroll-context';
import { GUTTER_PX } from '@/hooks/result/result-layout';
import { createThemedStyles } from '@/hooks/theme/use-theme';

import type { ResultSlots } from './result-slots';

const STICKY_HEADER_INDICES = [2];

interface SingleColumnLayoutProps extends ResultSlots {
  /** If false, the drawing scrolls with the rows and the tab bar is fixed above them. */
  isDrawingSticky: boolean;
}

export function SingleColumnLayout({
  tab,
  summary,
  tabBar,
  drawing,
  tableHeader,
  body,
  isDrawingSticky,
}: SingleColumnLayoutProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const metricsRef = useRef({ tab, offsetPx: 0, summaryHeightPx: 0, drawingHeightPx: 0 });

  useEffect(() => {
    const metrics = metricsRef.current;
    if (metrics.tab === tab) return;
    metrics.tab = tab;
    // A sticky tab bar must not move under the finger, so that layout only scrolls backwards.
    if (isDrawingSticky && metrics.offsetPx <= metrics.summaryHeightPx) return;
    scrollRef.current?.scrollTo({ y: metrics.summaryHeightPx, animated: false });
  }, [tab, isDrawingSticky]);

  function scrollBodyTo(offsetPx: number): void {
    const { summaryHeightPx, drawingHeightPx } = metricsRef.current;
    scrollRef.current?.scrollTo({
      y: summaryHeightPx + drawingHeightPx + offsetPx,
      animated: false,
    });
  }

  const drawingSection = drawing && <View style={styles.section}>{drawing}</View>;
  return (
    <>
      {!isDrawingSticky && <View style={styles.content}>{tabBar}</View>}
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        stickyHeaderIndices={STICKY_HEADER_INDICES}
        contentContainerStyle={styles.content}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          metricsRef.current.offsetPx = nativeEvent.contentOffset.y;
        }}
      >
        <View
          style={styles.section}
          onLayout={({ nativeEvent }) => {
            metricsRef.current.summaryHeightPx = nativeEvent.layout.height;
          }}
        >
          {summary}
        </View>
        <View
          onLayout={({ nativeEvent }) => {
            metricsRef.current.drawingHeightPx = nativeEvent.layout.height;
          }}
        >
          {!isDrawingSticky && drawingSection}
        </View>
        <View style={styles.stickyHeader}>
          {isDrawingSticky && <View style={styles.section}>{tabBar}</View>}
          {isDrawingSticky && drawingSection}
          {tableHeader}
        </View>
        <BodyScrollContext value={scrollBodyTo}>{body}</BodyScrollContext>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: GUTTER_PX, paddingBottom: GUTTER_PX },
  section: { paddingBottom: GUTTER_PX },
  stickyHeader: { backgroundColor: colors.background },
}));
