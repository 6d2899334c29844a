import { memo, type ReactNode, type RefObject, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SPACE } from '@/constants/theme';
import type { GestureLibrary } from '@/hooks/gestures/gesture-library';
import type { BendJob } from '@/hooks/store/stored-format';
import type { JobActions } from '@/hooks/store/use-job-actions';

import { Button } from '../ui/button';

import { JobRow } from './job-row';

/** Fixed, because `Swipeable` measures the actions before the buttons are mounted. */
const ACTIONS_WIDTH_PX = 228;

export type SwipeableRef = RefObject<SwipeableMethods | null>;

interface SwipeableJobRowProps {
  job: BendJob;
  actions: JobActions;
  library: GestureLibrary;
  onOpen: (swipeableRef: SwipeableRef) => void;
}

export const SwipeableJobRow = memo(function SwipeableJobRow({
  job,
  actions,
  library,
  onOpen,
}: SwipeableJobRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The buttons are unmounted while closed, so a screen reader cannot focus them behind the row.
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen(): void {
    setIsOpen(true);
    onOpen(swipeableRef);
  }

  function runAction(action: (job: BendJob) => void): void {
    swipeableRef.current?.close();
    action(job);
  }

  return (
    <library.Swipeable
      ref={swipeableRef}
      testID="swipeable-row"
      overshootRight={false}
      rightThreshold={ACTIONS_WIDTH_PX / 4}
      onSwipeableOpenStartDrag={handleOpen}
      onSwipeableWillOpen={handleOpen}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <View style={styles.actions}>
          {isOpen && (
            <>
              <Button
                label="Duplicate"
                variant="primary"
                onPress={() => runAction(actions.duplicateJob)}
              />
              <Button
                label="Delete"
                variant="destructive"
                onPress={() => runAction(actions.requestDelete)}
              />
            </>
          )}
        </View>
      )}
    >
      <JobRow job={job} onOpenMenu={actions.openMenu} disabled={isOpen} />
    </library.Swipeable>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.sm, width: ACTIONS_WIDTH_PX, paddingLeft: SPACE.sm },
});
