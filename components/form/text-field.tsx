import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET_PX } from '@/constants/theme';
import { getFontStyle } from '@/hooks/drawing/text-metrics';
import type { BendForm, TextFieldName } from '@/hooks/form/use-bend-form';
import { useFieldError } from '@/hooks/form/use-field-error';
import { createThemedStyles, useTextScale } from '@/hooks/theme/use-theme';

import { Text } from '../ui/text';

import { Field } from './field';

interface TextFieldProps {
  form: BendForm;
  name: TextFieldName;
  /** Focused by the keyboard's Next key. Without it, the key is Done. */
  nextField?: TextFieldName;
  label: string;
  hint?: string;
  unit?: string;
  keyboardType?: 'decimal-pad' | 'number-pad' | 'default';
  testID: string;
  /** Receives the field's container on focus, and null on blur. */
  onFocusChange: (container: View | null) => void;
}

/** A labelled text input. Children are rendered between the input and its hint. */
export function TextField({
  form,
  name,
  nextField,
  label,
  hint,
  unit,
  keyboardType = 'decimal-pad',
  testID,
  onFocusChange,
  children,
}: PropsWithChildren<TextFieldProps>): ReactNode {
  const styles = useStyles();
  // `lineHeight` is omitted because iOS uses it to offset a `TextInput`'s text vertically.
  const { fontFamily, fontSize } = getFontStyle(
    name === 'name' ? 'strong' : 'figure',
    useTextScale(),
  );
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref: inputRef, value, onChange, onBlur },
    fieldState: { isTouched, isDirty },
  } = useController({ control: form.control, name });
  const error = useFieldError({ value, error: form.errors[name], isTouched, isDirty });

  function handleFocus(): void {
    setIsFocused(true);
    onFocusChange(containerRef.current);
  }

  function handleBlur(): void {
    setIsFocused(false);
    onFocusChange(null);
    onBlur();
  }

  return (
    <Field ref={containerRef} label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        <TextInput
          ref={inputRef}
          testID={testID}
          aria-label={unit ? `${label}, ${unit}` : label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          onSubmitEditing={() => nextField && form.setFocus(nextField)}
          keyboardType={keyboardType}
          returnKeyType={nextField ? 'next' : 'done'}
          submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
          autoComplete="off"
          autoCorrect={false}
          allowFontScaling={false}
          disableFullscreenUI
          style={[styles.input, { fontFamily, fontSize }]}
        />
        {unit && (
          <Text color="secondaryText" aria-hidden style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
      {children}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET_PX,
    paddingHorizontal: SPACE.md,
    paddingVertical: 0,
    color: colors.text,
    // Web only: these reset the browser's intrinsic input width and focus ring.
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { marginRight: SPACE.md },
}));
