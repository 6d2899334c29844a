import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { SPACE } from '@/constants/theme';
import { selectDeletedJobs, undoDelete } from '@/hooks/store/jobs';
import { useAppSelector } from '@/hooks/store/use-store';

import { Toast } from '../ui/toast';

export function UndoToasts(): ReactNode {
  const dispatch = useDispatch();
  const deletedJobs = useAppSelector(selectDeletedJobs);
  return (
    <View style={styles.toasts}>
      {deletedJobs.map(({ id, name }) => (
        <Toast
          key={id}
          message={`Deleted “${name}”`}
          action={{ label: 'Undo', onPress: () => dispatch(undoDelete(id)) }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toasts: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    bottom: SPACE.sm,
    gap: SPACE.sm,
  },
});
