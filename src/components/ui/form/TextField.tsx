import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, fontFamilies, sizes, spacing, useTheme } from '@/constants/theme';

import { FormField } from './FormField';
import { InputFrame } from './InputFrame';
import { useFormField, type FieldProps } from './useFormField';

type InputProps = Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur'>;

export function TextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  hint,
  style,
  ...inputProps
}: FieldProps<Values, Name> & InputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FormField label={label} error={error} hint={hint}>
      <InputFrame isFocused={isFocused} hasError={Boolean(error)}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
      </InputFrame>
    </FormField>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    color: colors.text,
    // InputFrame draws the focus outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
}));
