import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing } from '@/constants/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  variant?: 'outlined' | 'filled';
  onPress?: () => void;
  label?: string;
  /** Highlights the card whose detail is shown beside the list. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'outlined',
  onPress,
  label,
  selected,
  style,
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], selected && styles.selected, style];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      label={label}
      aria-current={selected}
      onPress={() => void onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  outlined: { borderWidth: 1, borderColor: colors.divider },
  filled: { backgroundColor: colors.surface },
  selected: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
}));
