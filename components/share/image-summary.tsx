import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Report, tabHeading } from '@/hooks/bend/report';

import { SummaryCard } from '../result/summary-card';
import { CARD_PADDING_PX } from '../ui/card';
import { Text } from '../ui/text';

import { IMAGE_COLUMN_PX, ImageColumn } from './image-columns';

export function ImageSummary({ report }: { report: Report }): ReactNode {
  return (
    <ImageColumn>
      <View style={styles.titles}>
        <Text preset="title">{report.name}</Text>
        <Text preset="title" color="accent">
          {tabHeading(report)}
        </Text>
      </View>
      <SummaryCard report={report} widthPx={IMAGE_COLUMN_PX} />
    </ImageColumn>
  );
}

const styles = StyleSheet.create({
  titles: { paddingTop: CARD_PADDING_PX, paddingHorizontal: CARD_PADDING_PX },
});
