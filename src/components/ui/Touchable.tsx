import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. Without it, assistive technology reads the text content. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, role = 'button', style, ...pressableProps }: TouchableProps) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);

  return (
    <Pressable
      role={role}
      aria-label={label}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        styles.focusRing,
        isHovered && styles.hovered,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The platform draws the outline on keyboard focus only; this sets its color and distance.
  focusRing: { outlineColor: colors.accent, outlineOffset: 2 },
  hovered: { opacity: 0.88 },
  pressed: { opacity: 0.6 },
}));
