import { useDebounce } from 'use-debounce';

const ERROR_DELAY_MS = 600;

interface FieldState {
  value: string;
  error?: string;
  isTouched: boolean;
  isDirty: boolean;
}

/**
 * The error to display. It is hidden on a pristine empty field, and until typing pauses, because
 * "2" and "20" are invalid prefixes of a valid radius.
 */
export function useFieldError({
  value,
  error,
  isTouched,
  isDirty,
}: FieldState): string | undefined {
  const [debouncedValue] = useDebounce(value, ERROR_DELAY_MS);
  const isPristine = value === '' && !isTouched && !isDirty;
  return isPristine || value !== debouncedValue ? undefined : error;
}
