import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { OrdinateColumn } from '@/hooks/bend/marking-table';
import { TABLE_PRESETS, type TableLayout } from '@/hooks/result/table-layout';
import { createThemedStyles, TextScaleContext } from '@/hooks/theme/use-theme';

import { CARD_PADDING_PX } from '../ui/card';
import { Text } from '../ui/text';

export interface ColumnTitlesProps {
  columns: OrdinateColumn[];
  layout: TableLayout;
}

/** Hidden from screen readers, because each row's label names its own values. */
export function ColumnTitles({ columns, layout }: ColumnTitlesProps): ReactNode {
  const styles = useStyles();
  const titles = ['Line', 'Angle', 'Along\nmm', ...columns.map(({ title }) => `${title}\nmm`)];
  return (
    <TextScaleContext value={layout.textScale}>
      <View aria-hidden style={styles.titles}>
        {layout.kind === 'stacked' ? (
          <Text preset={TABLE_PRESETS.header}>Lengths in mm</Text>
        ) : (
          titles.map((title, index) => (
            <Text
              key={title}
              preset={TABLE_PRESETS.header}
              style={[index > 0 && styles.numeric, { width: layout.columnWidthsPx[index] }]}
            >
              {title}
            </Text>
          ))
        )}
      </View>
    </TextScaleContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No `backgroundColor`: with a non-uniform border, iOS captures it on top of the text.
  titles: {
    flexDirection: 'row',
    paddingHorizontal: CARD_PADDING_PX,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  numeric: { textAlign: 'right' },
}));
