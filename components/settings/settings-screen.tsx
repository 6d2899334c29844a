import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { SPACE } from '@/constants/theme';
import { formatCount } from '@/hooks/bend/format';
import { updateSettings } from '@/hooks/store/settings';
import { useDecimals } from '@/hooks/store/use-store';

import { StorageBanners } from '../shell/storage-banners';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Screen } from '../ui/screen';
import { ScrollColumn } from '../ui/scroll-column';
import { SegmentedControl } from '../ui/segmented-control';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

import { CrashReportingCard } from './crash-reporting-card';

const DECIMAL_SEGMENTS = ([1, 2] as const).map((value) => ({
  value,
  label: formatCount(value, 'place'),
  testID: `decimals-${value}`,
}));

export function SettingsScreen(): ReactNode {
  const dispatch = useDispatch();
  const decimals = useDecimals();
  return (
    <Screen title="Settings">
      <ScrollColumn>
        <StorageBanners slice="settings" />
        <Card title="Decimal places">
          <SegmentedControl
            label="Decimal places"
            segments={DECIMAL_SEGMENTS}
            value={decimals}
            onChange={(value) => dispatch(updateSettings({ decimals: value }))}
          />
          <Text preset="detail" color="secondaryText">
            For every length: on screen, copied and shared.
          </Text>
        </Card>
        <CrashReportingCard />
        <Touchable role="link" onPress={() => router.navigate('/help')}>
          <Card>
            <View style={styles.link}>
              <View style={styles.linkText}>
                <Text preset="strong">Help</Text>
                <Text preset="detail" color="secondaryText">
                  Terms, marking out and formulas
                </Text>
              </View>
              <Icon name="chevronRight" color="secondaryText" />
            </View>
          </Card>
        </Touchable>
        <Text preset="detail" color="secondaryText" style={styles.version}>
          {`Mitreline, version ${Constants.expoConfig?.version}\nPipe bend layout calculator`}
        </Text>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  linkText: { flex: 1 },
  version: { marginTop: SPACE.sm, textAlign: 'center' },
});
