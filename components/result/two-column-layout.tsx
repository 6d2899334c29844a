import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BodyScrollContext } from '@/hooks/result/body-scroll-context';
import { GUTTER_PX } from '@/hooks/result/result-layout';
import { useScreenSize } from '@/hooks/theme/use-screen-size';

import type { ResultSlots } from './result-slots';

export function TwoColumnLayout({
  tab,
  summary,
  tabBar,
  drawing,
  tableHeader,
  body,
}: ResultSlots): ReactNode {
  // A phone in landscape shows one card at a time, and the drawing must be next to the table.
  const isDrawingFirst = useScreenSize().isLandscapePhone;
  const scrollRef = useRef<ScrollView>(null);

  function scrollBodyTo(offsetPx: number): void {
    scrollRef.current?.scrollTo({ y: offsetPx, animated: false });
  }

  return (
    <View style={styles.columns}>
      <ScrollView tabIndex={0} style={styles.column} contentContainerStyle={styles.content}>
        {isDrawingFirst && drawing}
        {summary}
        {!isDrawingFirst && drawing}
      </ScrollView>
      <View style={styles.column}>
        <View style={styles.content}>{tabBar}</View>
        {tableHeader}
        <ScrollView key={tab} ref={scrollRef} tabIndex={0} contentContainerStyle={styles.content}>
          <BodyScrollContext value={scrollBodyTo}>{body}</BodyScrollContext>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: GUTTER_PX, paddingHorizontal: GUTTER_PX },
  column: { flex: 1 },
  content: { gap: GUTTER_PX, paddingBottom: GUTTER_PX },
});
