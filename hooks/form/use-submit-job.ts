import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import type { Bend } from '../bend/schema';
import { saveJob } from '../store/jobs';
import { updateSettings } from '../store/settings';
import type { BendJob } from '../store/stored-format';

interface JobSubmission {
  isSubmitted: boolean;
  submitJob: (bend: Bend, name: string) => void;
}

/** Saves the form as a new job, or over `existingJob`, then navigates to its result. */
export function useSubmitJob(existingJob?: BendJob): JobSubmission {
  const dispatch = useDispatch();
  const [savedJobId, setSavedJobId] = useState<string>();

  // Navigation runs in an effect so that `isSubmitted` can disable the discard guard first.
  useEffect(() => {
    // `dismissTo` pops to the result if it is on the stack, and otherwise replaces the form.
    if (savedJobId) router.dismissTo(`/job/${savedJobId}`);
  }, [savedJobId]);

  return {
    isSubmitted: savedJobId !== undefined,
    submitJob(bend, name) {
      const { payload: job } = dispatch(saveJob(bend, name, existingJob));
      dispatch(updateSettings({ lastDivisions: bend.divisions }));
      setSavedJobId(job.id);
    },
  };
}
