import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { calculateBend } from '@/hooks/bend/calculate';
import { LOGO_BEND } from '@/hooks/drawing/logo';
import { useGestureLibrary } from '@/hooks/gestures/use-gesture-library';
import { selectListedJobs } from '@/hooks/store/jobs';
import type { BendJob } from '@/hooks/store/stored-format';
import type { JobActions } from '@/hooks/store/use-job-actions';
import { useAppSelector } from '@/hooks/store/use-store';

import { ElevationView } from '../drawing/elevation-view';
import { StorageBanners } from '../shell/storage-banners';
import { EmptyState } from '../ui/empty-state';
import { columnStyles } from '../ui/scroll-column';

import { JobRow } from './job-row';
import { SwipeableJobRow, type SwipeableRef } from './swipeable-job-row';

const LOGO_SIZE_PX = 128;
const ROWS_PER_SCREEN = 7;
const MOUNTED_SCREEN_COUNT = 5;

function EmptyList(): ReactNode {
  return (
    <EmptyState
      heading="No bends yet – tap New bend"
      message="Four numbers give you the mitre angle, every ordinate and the plate size."
      illustration={
        <ElevationView
          result={calculateBend(LOGO_BEND)}
          sizePx={LOGO_SIZE_PX}
          selectedPiece="end"
        />
      }
    />
  );
}

export function JobList({ actions }: { actions: JobActions }): ReactNode {
  const library = useGestureLibrary();
  const jobs = useAppSelector(selectListedJobs);
  const readError = useAppSelector((state) => state.storageStatus.jobs.readError);
  const listRef = useRef<FlatList<BendJob>>(null);
  const openRowRef = useRef<SwipeableRef>(null);

  const closeOtherRow = useCallback((rowRef: SwipeableRef) => {
    if (openRowRef.current !== rowRef) openRowRef.current?.current?.close();
    openRowRef.current = rowRef;
  }, []);

  // A saved or duplicated job becomes the first row, which may be outside the viewport.
  const newestJob = jobs[0];
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestJob]);

  const list = (
    <FlatList
      ref={listRef}
      data={jobs}
      initialNumToRender={ROWS_PER_SCREEN}
      windowSize={MOUNTED_SCREEN_COUNT}
      contentContainerStyle={[columnStyles.column, styles.content]}
      ListHeaderComponent={<StorageBanners slice="jobs" style={styles.row} />}
      // After a read error, an empty list does not mean that no jobs are stored.
      ListEmptyComponent={readError ? null : EmptyList}
      renderItem={({ item }) => (
        <View style={styles.row}>
          {library ? (
            <SwipeableJobRow
              job={item}
              actions={actions}
              library={library}
              onOpen={closeOtherRow}
            />
          ) : (
            <JobRow job={item} onOpenMenu={actions.openMenu} />
          )}
        </View>
      )}
    />
  );
  return library ? <library.GestureHandlerRootView>{list}</library.GestureHandlerRootView> : list;
}

const styles = StyleSheet.create({
  // Rows use padding, because `FlatList` does not include `gap` in its virtualization offsets.
  content: { gap: 0 },
  row: { paddingBottom: SPACE.sm },
});
