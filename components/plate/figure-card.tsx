import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { FigureGroup } from '@/hooks/bend/plate-figures';
import { createThemedStyles } from '@/hooks/theme/use-theme';

import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { ValueRow } from '../ui/value-row';

export function FigureCard({
  title,
  figures,
  children,
}: PropsWithChildren<FigureGroup>): ReactNode {
  const styles = useStyles();
  return (
    <Card title={title}>
      {figures.map(({ id, label, values, unit, note }) => (
        <View key={id} accessible style={styles.figure}>
          <ValueRow testID={id} label={label} value={`${values.join(' × ')} ${unit}`} />
          {note && (
            <Text preset="detail" color="secondaryText">
              {note}
            </Text>
          )}
        </View>
      ))}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figure: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: colors.divider },
}));
