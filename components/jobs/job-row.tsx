import dayjs from 'dayjs';
import { router } from 'expo-router';
import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { calculateBend } from '@/hooks/bend/calculate';
import { describeTurn } from '@/hooks/bend/describe';
import { formatExact } from '@/hooks/bend/format';
import type { BendJob } from '@/hooks/store/stored-format';
import { createThemedStyles } from '@/hooks/theme/use-theme';

import { ElevationView } from '../drawing/elevation-view';
import { IconButton } from '../ui/icon-button';
import { InlineList } from '../ui/inline-list';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const THUMBNAIL_SIZE_PX = 40;

interface JobRowProps {
  job: BendJob;
  onOpenMenu: (job: BendJob) => void;
  disabled?: boolean;
}

export const JobRow = memo(function JobRow({ job, onOpenMenu, disabled }: JobRowProps): ReactNode {
  const styles = useStyles();
  const result = useMemo(() => calculateBend(job), [job]);
  return (
    <View style={styles.row}>
      <Touchable
        testID="job-row"
        disabled={disabled}
        onPress={() => router.navigate(`/job/${job.id}`)}
        style={styles.link}
      >
        <View aria-hidden>
          <ElevationView result={result} sizePx={THUMBNAIL_SIZE_PX} />
        </View>
        <View style={styles.details}>
          <Text preset="strong" style={styles.besideMenu}>
            {job.name}
          </Text>
          <Text
            style={styles.besideMenu}
          >{`Ø${formatExact(job.diameterMm)} × R${formatExact(job.bendRadiusMm)} mm`}</Text>
          <InlineList items={describeTurn(job)} />
          <Text preset="detail" color="secondaryText">
            {dayjs(job.updatedAt).format('D MMM YYYY, HH:mm')}
          </Text>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="more"
          label={`Actions for ${job.name}`}
          disabled={disabled}
          onPress={() => onOpenMenu(job)}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { borderRadius: RADIUS.lg, backgroundColor: colors.surface },
  link: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  details: { flex: 1 },
  besideMenu: { marginRight: SPACE.xl },
  menuButton: { position: 'absolute', top: 0, right: 0 },
}));
