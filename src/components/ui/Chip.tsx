import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';

interface ChipProps {
  label: string;
  icon?: IconDefinition;
  tone?: Tone;
  size?: 'regular' | 'small';
}

export function Chip({ label, icon, tone = 'neutral', size = 'regular' }: ChipProps) {
  const { text, background } = useTheme().tones[tone];
  const isSmall = size === 'small';

  return (
    <View style={[styles.chip, styles[size], { backgroundColor: background }]}>
      {icon && <Icon icon={icon} tint={text} size={isSmall ? 12 : 14} />}
      <AppText
        variant={isSmall ? 'caption' : 'meta'}
        weight="semibold"
        tint={text}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', borderRadius: radii.chip },
  regular: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: 5 },
  small: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 3 },
  label: { flexShrink: 1 },
});
