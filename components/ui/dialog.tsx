import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/use-theme';

import { Text } from './text';

const MAX_WIDTH_PX = 360;

interface DialogProps {
  title: string;
  message?: string;
  /** Called for the Android back button and the Escape key. */
  onDismiss: () => void;
  buttonLayout?: 'row' | 'column';
}

/** A modal dialog whose children are its buttons. */
export function Dialog({
  title,
  message,
  onDismiss,
  buttonLayout = 'row',
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onDismiss}
      // iOS defaults to portrait only.
      supportedOrientations={['portrait', 'landscape']}
    >
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
          <Text preset="title" role="heading">
            {title}
          </Text>
          {message && <Text color="secondaryText">{message}</Text>}
          <View style={[styles.buttons, buttonLayout === 'row' && styles.buttonRow]}>
            {children}
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: MAX_WIDTH_PX,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACE.sm, padding: SPACE.lg },
  buttons: { gap: SPACE.sm, marginTop: SPACE.sm },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap' },
}));
