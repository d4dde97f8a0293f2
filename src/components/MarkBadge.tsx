import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { getReadableTextColor, spacing, useTheme } from '@/constants/theme';

interface MarkBadgeProps {
  label: string;
  /** `#RRGGBB`. */
  color: string;
  /** When `false`, the badge is greyed and struck through, so that color is not the only cue. */
  applies?: boolean;
}

export function MarkBadge({ label, color, applies = true }: MarkBadgeProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { background, text } = applies
    ? { background: color, text: getReadableTextColor(color) }
    : tones.neutral;

  return (
    <View
      accessible
      role="img"
      aria-label={t(applies ? 'ui.mark.active' : 'ui.mark.inactive', { label })}
      style={[styles.badge, { backgroundColor: background }]}
    >
      <AppText variant="caption" weight="bold" tint={text} style={!applies && styles.inactive}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: 6,
  },
  inactive: { textDecorationLine: 'line-through' },
});
