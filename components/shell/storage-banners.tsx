import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/theme';
import { NOT_SAVED, READ_ERROR_MESSAGES, WRITE_ERROR_MESSAGES } from '@/constants/wording';
import type { PersistedSlice } from '@/hooks/store/storage-status';
import { useAppSelector } from '@/hooks/store/use-store';

import { Banner } from '../ui/banner';

interface StorageBannersProps {
  slice: PersistedSlice;
  style?: ViewStyle;
}

export function StorageBanners({ slice, style }: StorageBannersProps): ReactNode {
  const { readError, writeError } = useAppSelector((state) => state.storageStatus[slice]);
  if (!readError && !writeError) return null;
  return (
    <View style={[styles.banners, style]}>
      {readError && <Banner severity="error" message={READ_ERROR_MESSAGES[slice][readError]} />}
      {writeError && (
        <Banner
          severity="error"
          message={NOT_SAVED[slice]}
          detail={WRITE_ERROR_MESSAGES[writeError]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: SPACE.sm } });
