import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/ui';
import { createStyles, radii, sizes, spacing } from '@/constants/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  hasError: boolean;
  editable: boolean;
}

/** One real input lies over the six cells, so that autofill, paste and screen readers work. */
export function CodeInput({ label, value, onChange, hasError, editable }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && editable ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  return (
    <View>
      <View aria-hidden style={[styles.cells, !editable && styles.disabled]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === activeIndex && styles.active,
              hasError && styles.invalid,
            ]}
          >
            <AppText variant="title" weight="semibold">
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        editable={editable}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  active: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: 0.45 },
  // iOS delivers no touch to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.background, fontSize: 16 },
}));
