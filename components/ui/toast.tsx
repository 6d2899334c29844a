import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_CONTENT_WIDTH_PX, RADIUS, SPACE, TOUCH_TARGET_PX } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/accessibility/use-announcement';
import { createThemedStyles } from '@/hooks/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({ message, action }: ToastProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View role="status" style={styles.toast}>
      <Text preset="detail" color="surface" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text preset="control" color="surface" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_PX,
    minHeight: TOUCH_TARGET_PX,
    borderRadius: RADIUS.md,
    backgroundColor: colors.text,
  },
  message: { flex: 1, marginHorizontal: SPACE.md, marginVertical: SPACE.sm },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
