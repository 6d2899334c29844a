import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { COLORS, SPACE } from '@/constants/theme';
import { useServices } from '@/hooks/services/use-services';
import { updateSettings } from '@/hooks/store/settings';
import { useAppSelector } from '@/hooks/store/use-store';
import { useColors } from '@/hooks/theme/use-theme';

import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export function CrashReportingCard(): ReactNode {
  const colors = useColors();
  const dispatch = useDispatch();
  const hasReporter = useServices().crashReporter !== undefined;
  const isEnabled = useAppSelector((state) => hasReporter && state.settings.crashReporting);

  function toggleReporting(): void {
    dispatch(updateSettings({ crashReporting: !isEnabled }));
  }

  // The whole card is the touch target, because a native switch is under 44 points high.
  return (
    <Touchable
      accessible={false}
      role={undefined}
      tabIndex={-1}
      disabled={!hasReporter}
      onPress={toggleReporting}
    >
      <Card>
        <View style={styles.row}>
          <Text preset="strong" style={styles.label}>
            Crash reporting
          </Text>
          <Switch
            aria-label="Crash reporting"
            disabled={!hasReporter}
            value={isEnabled}
            onValueChange={toggleReporting}
            thumbColor={COLORS.light.background}
            trackColor={{ false: colors.outline, true: colors.accent }}
          />
        </View>
        <Text preset="detail" color="secondaryText">
          {hasReporter
            ? 'Reports stay on this phone. Nothing is sent.'
            : 'This build collects no crash reports.'}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
});
