import { Text, type TextProps } from 'react-native';

import {
  fontFamilies,
  MAX_FONT_SCALES,
  typography,
  useTheme,
  type ColorName,
  type FontWeightName,
  type TextVariant,
} from '@/constants/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** A color value that is not a theme token; overrides `color`. */
  tint?: string;
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, so that a changing number does not shift its neighbours. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  tint,
  weight,
  align,
  tabular,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: tint ?? colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
