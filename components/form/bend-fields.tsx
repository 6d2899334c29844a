import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DIVISIONS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { DIAMETER_TYPES } from '@/constants/wording';
import { getHints } from '@/hooks/form/hints';
import type { BendForm } from '@/hooks/form/use-bend-form';
import { useScrollToField } from '@/hooks/form/use-scroll-to-field';
import { useDecimals } from '@/hooks/store/use-store';
import { useTextScale } from '@/hooks/theme/use-theme';

import { columnStyles } from '../ui/scroll-column';
import { SegmentedControl } from '../ui/segmented-control';

import { Field } from './field';
import { TextField } from './text-field';

/** Side-by-side fields narrower than this, at 100% text size, wrap onto separate rows. */
const MIN_FIELD_WIDTH_PX = 130;

const DIAMETER_TYPE_SEGMENTS = (['mean', 'outer'] as const).map((value) => ({
  value,
  label: DIAMETER_TYPES[value].option,
}));

const DIVISION_SEGMENTS = DIVISIONS.map((value) => ({
  value,
  label: String(value),
  testID: `divisions-${value}`,
}));

export function BendFields({ form }: { form: BendForm }): ReactNode {
  const { scrollProps, contentRef, setFocusedField } = useScrollToField();
  const hints = getHints(form, useDecimals());
  const halfWidthStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_FIELD_WIDTH_PX * useTextScale(),
  };
  const commonProps = { form, onFocusChange: setFocusedField };

  return (
    <ScrollView {...scrollProps}>
      <View ref={contentRef} collapsable={false} style={[columnStyles.column, styles.fields]}>
        <TextField
          {...commonProps}
          name="diameterMm"
          nextField="bendRadiusMm"
          label={DIAMETER_TYPES[form.values.diameterType].label}
          hint={hints.diameterMm}
          unit="mm"
          testID="diameter"
        >
          <Controller
            control={form.control}
            name="diameterType"
            render={({ field: { value, onChange } }) => (
              <SegmentedControl
                label="Diameter type"
                segments={DIAMETER_TYPE_SEGMENTS}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </TextField>
        <TextField
          {...commonProps}
          name="bendRadiusMm"
          nextField="pieces"
          label="Bend radius"
          hint={hints.bendRadiusMm}
          unit="mm"
          testID="radius"
        />
        <Field hint={hints.pieces}>
          <View style={styles.row}>
            <View style={halfWidthStyle}>
              <TextField
                {...commonProps}
                name="pieces"
                nextField="turnAngleDeg"
                label="Total pieces"

                keyboardType="number-pad"
                testID="pieces"
              />
            </View>
            <View style={halfWidthStyle}>
              <TextField
                {...commonProps}
                name="turnAngleDeg"
                label="Angle of turn"

                unit="°"
                testID="angle"
              />
            </View>
          </View>
        </Field>
        <Field label="Divisions" hint={hints.divisions}>
          <Controller
            control={form.control}
            name="divisions"
            render={({ field: { value, onChange } }) => (
              <SegmentedControl
                label="Divisions"
                segments={DIVISION_SEGMENTS}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </Field>
        <TextField
          {...commonProps}
          name="name"
          label="Job name (optional)"
          hint={hints.name}
          keyboardType="default"
          testID="name"
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
