import { type Control, useForm, type UseFormSetFocus, useWatch } from 'react-hook-form';

import { RULES } from '@/constants/wording';

import { type BendText, type NumberField, readBend, spellBend } from '../bend/bend-text';
import { type BendResult, calculateBend } from '../bend/calculate';
import { nameFits, tidyName } from '../bend/job-name';
import type { BendJob } from '../store/stored-format';
import { useAppSelector } from '../store/use-store';

export type FormValues = BendText & { name: string };
export type TextFieldName = NumberField | 'name';

export interface BendForm {
  control: Control<FormValues>;
  setFocus: UseFormSetFocus<FormValues>;
  values: FormValues;
  errors: Record<TextFieldName, string | undefined>;
  isDirty: boolean;
  /** Defined when all four numeric fields are valid. */
  result?: BendResult;
}

const EMPTY_VALUES = {
  name: '',
  diameterMm: '',
  diameterType: 'mean',
  bendRadiusMm: '',
  pieces: '',
  turnAngleDeg: '',
} as const;

export function useBendForm(job?: BendJob): BendForm {
  const divisions = useAppSelector((state) => state.settings.lastDivisions);
  const { control, setFocus, formState } = useForm<FormValues>({
    defaultValues: job ? { name: job.name, ...spellBend(job) } : { ...EMPTY_VALUES, divisions },
  });
  const values = useWatch({ control }) as FormValues;

  // Every field is validated on every change, so cross-field errors are never stale.
  const { name, ...text } = values;
  const { bend, errors } = readBend(text);

  return {
    control,
    setFocus,
    values,
    errors: { ...errors, name: nameFits(tidyName(name)) ? undefined : RULES.name },
    isDirty: formState.isDirty,
    result: bend && calculateBend(bend),
  };
}
