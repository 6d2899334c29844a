import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { plateFigures } from '@/hooks/bend/plate-figures';
import type { Report } from '@/hooks/bend/report';
import { GUTTER_PX } from '@/hooks/result/result-layout';

import { AllowanceBanner } from '../result/allowance-banner';

import { FigureCard } from './figure-card';
import { NestCard } from './nest-card';
import { NestMarkingCard } from './nest-marking-card';

export function PlateCards({ report, widthPx }: { report: Report; widthPx: number }): ReactNode {
  const { sizes, nest, checks } = plateFigures(report.result, report.decimals);
  return (
    <View style={styles.cards}>
      <FigureCard {...sizes}>
        <AllowanceBanner />
      </FigureCard>
      <NestCard {...nest} report={report} widthPx={widthPx} />
      <NestMarkingCard report={report} />
      <FigureCard {...checks} />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: GUTTER_PX } });
