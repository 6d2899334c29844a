import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/accessibility/use-announcement';
import { useColors } from '@/hooks/theme/use-theme';

import { Text } from './text';

const SEVERITIES = {
  warning: { background: 'warning', foreground: 'onWarning', role: undefined },
  error: { background: 'errorContainer', foreground: 'error', role: 'alert' },
} as const;

interface BannerProps {
  message: string;
  detail?: string;
  severity?: keyof typeof SEVERITIES;
  testID?: string;
}

export function Banner({ message, detail, severity = 'warning', testID }: BannerProps): ReactNode {
  const colors = useColors();
  const { background, foreground, role } = SEVERITIES[severity];
  useAnnouncement(severity === 'error' ? message : undefined);

  return (
    <View role={role} style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Text testID={testID} preset="strongDetail" color={foreground}>
        {message}
      </Text>
      {detail && (
        <Text preset="detail" color={foreground}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.sm, borderRadius: RADIUS.sm },
});
