import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/use-theme';

import { ColumnTitles, type ColumnTitlesProps } from './column-titles';

export const TableHeader = memo(function TableHeader(props: ColumnTitlesProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <ColumnTitles {...props} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  header: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
}));
