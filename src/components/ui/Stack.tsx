import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

interface StackProps extends ViewProps {
  direction?: 'column' | 'row';
  gap?: keyof typeof spacing | 'none';
  /** Defaults to `center` in a row and `stretch` in a column. */
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  fill?: boolean;
}

export function Stack({
  direction = 'column',
  gap = 'md',
  align = direction === 'row' ? 'center' : 'stretch',
  justify,
  wrap,
  fill,
  style,
  ...viewProps
}: StackProps) {
  const layout: ViewStyle = {
    flexDirection: direction,
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    flex: fill ? 1 : undefined,
  };

  return <View style={[layout, style]} {...viewProps} />;
}
