import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '@/constants/theme';

export type { IconDefinition };

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
  /** A color value that is not a theme token; overrides `color`. */
  tint?: string;
}

/** Decorative: the control that contains the icon carries the accessible label. */
export const Icon = memo(function Icon({ icon, size = 18, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={tint ?? colors[color]} />
    </View>
  );
});
