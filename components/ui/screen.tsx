import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH_PX, SPACE, TOUCH_TARGET_PX } from '@/constants/theme';
import { useScreenSize } from '@/hooks/theme/use-screen-size';
import { createThemedStyles } from '@/hooks/theme/use-theme';

import { IconButton } from './icon-button';
import { Text } from './text';

/** The bottom bar's width on the narrowest supported phone, which every set of actions fits. */
const MIN_ACTIONS_WIDTH_PX = 320;

interface ScreenProps {
  title: string;
  hasBackButton?: boolean;
  headerRight?: ReactNode;
  /** Rendered in a bottom bar, or in the header on a phone in landscape. */
  actions?: ReactNode;
}

export function Screen({
  title,
  hasBackButton = true,
  headerRight,
  actions,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { isLandscapePhone } = useScreenSize();
  const hasBottomBar = actions !== undefined && !isLandscapePhone;

  return (
    <KeyboardAvoidingView
      // Android also needs a `behavior`: edge-to-edge windows are not resized for the keyboard.
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.header}>
        {hasBackButton && <IconButton icon="back" label="Back" onPress={router.back} />}
        <Text
          preset="title"
          role="heading"
          numberOfLines={1}
          style={[styles.title, !hasBackButton && styles.leadingTitle]}
        >
          {title}
        </Text>
        {actions !== undefined && isLandscapePhone && (
          <View style={styles.headerActions}>{actions}</View>
        )}
        {headerRight}
      </View>
      <View style={styles.content}>{children}</View>
      <View style={[hasBottomBar && styles.bottomBar, { paddingBottom: bottom }]}>
        {hasBottomBar && <View style={styles.bottomActions}>{actions}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_PX + SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  title: { flex: 1, marginRight: SPACE.sm },
  leadingTitle: { marginLeft: SPACE.lg },
  headerActions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    flex: 1,
    minWidth: MIN_ACTIONS_WIDTH_PX,
    padding: SPACE.xs,
  },
  content: { flex: 1, overflow: 'hidden' },
  bottomBar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  bottomActions: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_PX,
    padding: SPACE.sm,
  },
}));
