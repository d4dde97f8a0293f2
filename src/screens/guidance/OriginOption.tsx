import { ActivityIndicator } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { createStyles, radii, sizes, spacing, useTheme } from '@/constants/theme';

import { MAX_FONT_SCALE } from './guidanceTheme';

interface OriginOptionProps {
  label: string;
  isSelected: boolean;
  isLoading?: boolean;
  /** Without it the option is disabled. */
  onPress?: () => void;
}

export function OriginOption({ label, isSelected, isLoading, onPress }: OriginOptionProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      aria-busy={isLoading}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected, !onPress && styles.disabled]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <AppText
          variant="rowTitle"
          color={isSelected ? 'accent' : 'text'}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flex: 1,
    minHeight: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  disabled: { opacity: 0.45 },
}));
