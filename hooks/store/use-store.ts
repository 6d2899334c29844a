import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';

import type { Decimals } from '../bend/format';

import { selectListedJobs } from './jobs';
import type { RootState } from './store';
import type { BendJob } from './stored-format';

export const useAppSelector = useSelector.withTypes<RootState>();

/** The job named by the current route's `id` parameter, or undefined if it is missing or deleted. */
export function useRouteJob(): BendJob | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAppSelector((state) => selectListedJobs(state).find((job) => job.id === id));
}

export function useDecimals(): Decimals {
  return useAppSelector((state) => state.settings.decimals);
}
