import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateBend } from '@/hooks/bend/calculate';
import type { ResultTab } from '@/hooks/bend/report';
import { GUTTER_PX } from '@/hooks/result/result-layout';
import { useShare } from '@/hooks/share/use-share';
import type { BendJob } from '@/hooks/store/stored-format';
import { useDecimals } from '@/hooks/store/use-store';

import { OffscreenView } from '../share/offscreen-view';
import { ReportImage } from '../share/report-image';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { Toast } from '../ui/toast';

import { ResultView } from './result-view';
import { UnsavedBanner } from './unsaved-banner';

export function ResultScreen({ job }: { job: BendJob }): ReactNode {
  // Deactivation rejects if the Android activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const decimals = useDecimals();
  const [tab, setTab] = useState<ResultTab>('end');
  const result = useMemo(() => calculateBend(job), [job]);
  const report = useMemo(
    () => ({ name: job.name, result, tab, decimals }),
    [job.name, result, tab, decimals],
  );
  const { message, pendingReport, copyTable, startShare, shareView } = useShare(report);

  const actions = (
    <>
      <Button testID="edit" label="Edit" onPress={() => router.navigate(`/job/${job.id}/edit`)} />
      <Button testID="copy-table" label="Copy table" onPress={copyTable} />
      <Button
        testID="share"
        label="Share"
        variant="primary"
        disabled={pendingReport !== undefined}
        onPress={startShare}
      />
    </>
  );

  return (
    <Screen title={job.name} actions={actions}>
      <UnsavedBanner jobId={job.id} />
      <ResultView jobId={job.id} report={report} onTabChange={setTab} />
      {message && (
        <View style={styles.toast}>
          <Toast message={message} />
        </View>
      )}
      {pendingReport && (
        <OffscreenView onReady={shareView}>
          <ReportImage report={pendingReport} />
        </OffscreenView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // At the top, because Android's share sheet covers the bottom of the screen.
  toast: { position: 'absolute', top: 0, left: GUTTER_PX, right: GUTTER_PX, pointerEvents: 'none' },
});
