import type { ReactNode } from 'react';

import { useBendForm } from '@/hooks/form/use-bend-form';
import { useDiscardGuard } from '@/hooks/form/use-discard-guard';
import { useSubmitJob } from '@/hooks/form/use-submit-job';
import type { BendJob } from '@/hooks/store/stored-format';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Screen } from '../ui/screen';

import { BendFields } from './bend-fields';
import { LivePreview } from './live-preview';

/** Edits `job`, or creates a new job if it is undefined. */
export function InputScreen({ job }: { job?: BendJob }): ReactNode {
  const form = useBendForm(job);
  const { isSubmitted, submitJob } = useSubmitJob(job);
  const discardPrompt = useDiscardGuard(form.isDirty && !isSubmitted);
  const { result, errors, values } = form;

  const actions = (
    <>
      {result && <LivePreview result={result} />}
      <Button
        testID="calculate"
        label="Calculate"
        variant="primary"
        disabled={!result || errors.name !== undefined || isSubmitted}
        onPress={() => result && submitJob(result.bend, values.name)}
      />
    </>
  );

  return (
    <Screen title={job ? 'Edit bend' : 'New bend'} actions={actions}>
      <BendFields form={form} />
      {discardPrompt && (
        <Dialog
          title="Discard changes?"
          message="What you typed has not been saved."
          onDismiss={discardPrompt.cancelDiscard}
        >
          <Button label="Keep editing" onPress={discardPrompt.cancelDiscard} />
          <Button label="Discard" variant="destructive" onPress={discardPrompt.confirmDiscard} />
        </Dialog>
      )}
    </Screen>
  );
}
