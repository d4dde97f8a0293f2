import { ActivityIndicator } from 'react-native';

import {
  createStyles,
  DISABLED_OPACITY,
  MAX_FIXED_FONT_SCALE,
  MAX_FONT_SCALES,
  radii,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  tonal: 'accent',
  danger: 'onFill',
  dangerTonal: 'danger',
  outline: 'text',
  plain: 'accent',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'large';
  icon?: IconDefinition;
  loading?: boolean;
  disabled?: boolean;
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
  /** Makes the button a radio option with this state. A selected one is never dimmed. */
  selected?: boolean;
  /** Replaces `label` for assistive technology when the label alone is ambiguous. */
  accessibleLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  fill,
  selected,
  accessibleLabel = label,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  const isLargeText = useIsLargeText();
  const isLarge = size === 'large';

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      label={accessibleLabel}
      aria-checked={selected}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => void onPress()}
      style={[
        styles.button,
        styles[variant],
        isLarge && styles.large,
        fill && styles.fill,
        disabled && !selected && styles.disabled,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!loading && icon && !(fill && isLargeText) && (
        <Icon icon={icon} color={color} size={isLarge ? 20 : 17} />
      )}
      <AppText
        variant={isLarge ? 'rowTitle' : 'label'}
        color={color}
        align="center"
        maxFontSizeMultiplier={fill ? MAX_FIXED_FONT_SCALE : MAX_FONT_SCALES.rowTitle}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  large: { minHeight: sizes.largeTouchTarget },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  tonal: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.alarm },
  dangerTonal: { backgroundColor: tones.danger.background },
  outline: { borderWidth: 1, borderColor: colors.border },
  plain: { minHeight: sizes.touchTarget },
}));
