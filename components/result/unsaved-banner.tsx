import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NOT_SAVED, WRITE_ERROR_MESSAGES } from '@/constants/wording';
import { GUTTER_PX } from '@/hooks/result/result-layout';
import { useAppSelector } from '@/hooks/store/use-store';

import { Banner } from '../ui/banner';

export function UnsavedBanner({ jobId }: { jobId: string }): ReactNode {
  const { writeError, unsavedIds } = useAppSelector((state) => state.storageStatus.jobs);
  if (!writeError || !unsavedIds?.includes(jobId)) return null;
  return (
    <View style={styles.container}>
      <Banner
        severity="error"
        message={NOT_SAVED.result}
        detail={WRITE_ERROR_MESSAGES[writeError]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER_PX, paddingBottom: GUTTER_PX },
});
