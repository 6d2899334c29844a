import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useColors } from '@/hooks/theme/use-theme';

export function RootStack(): ReactNode {
  const { background } = useColors();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }} />
  );
}
