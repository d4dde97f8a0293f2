import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, GlassSurface, Icon, Touchable, type IconDefinition } from '@/components/ui';
import {
  MAX_FIXED_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '@/constants/theme';

interface StatusPillProps {
  message: string;
  /** Without an icon the pill shows a spinner. */
  icon?: IconDefinition;
  color?: ColorName;
  onPress?: () => void;
}

/** One line of status over the map. */
export function StatusPill({ message, icon, color = 'text', onPress }: StatusPillProps) {
  const { colors } = useTheme();
  const pill = (
    <GlassSurface style={[styles.pill, onPress && styles.target]}>
      {icon ? (
        <Icon icon={icon} size={15} color={color} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      <AppText
        variant="meta"
        color={color}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </GlassSurface>
  );

  return (
    <View role="status" aria-live="polite" style={styles.frame}>
      {onPress ? (
        <Touchable label={message} onPress={() => onPress()}>
          {pill}
        </Touchable>
      ) : (
        pill
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start', maxWidth: '100%' },
  target: { minHeight: sizes.touchTarget },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  message: { flexShrink: 1 },
});
