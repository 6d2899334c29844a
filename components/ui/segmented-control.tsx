import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  testID?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  segmentRole?: 'radio' | 'tab';
  isInStickyHeader?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  segmentRole = 'radio',
  isInStickyHeader,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTabList = segmentRole === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            testID={segment.testID}
            role={segmentRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            isInStickyHeader={isInStickyHeader}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              preset="control"
              color={isSelected ? 'onAccent' : 'secondaryText'}
              style={styles.label}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.md, backgroundColor: colors.track },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  selectedSegment: { backgroundColor: colors.accent },
  label: { textAlign: 'center' },
}));
