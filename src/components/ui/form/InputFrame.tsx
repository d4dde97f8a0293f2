import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes } from '@/constants/theme';

interface InputFrameProps {
  isFocused?: boolean;
  hasError: boolean;
  children: ReactNode;
}

export function InputFrame({ isFocused, hasError, children }: InputFrameProps) {
  const styles = useStyles();

  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.accent,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
