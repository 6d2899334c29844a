import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/accessibility/use-announcement';

import { Text } from '../ui/text';

interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces `hint` while defined. */
  error?: string;
  ref?: Ref<View>;
}

export function Field({
  label,
  hint,
  error,
  ref,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {label && <Text preset="strong">{label}</Text>}
      {children}
      {message && (
        <Text preset="detail" color={error ? 'error' : 'secondaryText'}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
