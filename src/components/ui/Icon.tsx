import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '@/constants/theme';

export type { IconDefinition };

/** Font Awesome 7 glyphs extend this far above and below their nominal box. */
const GLYPH_OVERFLOW = 32;

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
  /** A color value that is not a theme token; overrides `color`. */
  tint?: string;
}

/**
 * Decorative: the control that contains the icon carries the accessible label.
 * It draws the path itself, because Font Awesome's component bundles a DOM runtime.
 */
export const Icon = memo(function Icon({ icon, size = 18, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();
  const [width, height, , , pathData] = icon.icon;

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 ${-GLYPH_OVERFLOW} ${width} ${height + 2 * GLYPH_OVERFLOW}`}
      >
        <Path d={String(pathData)} fill={tint ?? colors[color]} />
      </Svg>
    </View>
  );
});
