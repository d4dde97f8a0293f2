import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { GlassSurface } from './GlassSurface';
import { IconButton, type IconButtonProps } from './IconButton';

export function FloatingButton({ color = 'text', ...props }: Omit<IconButtonProps, 'variant'>) {
  return (
    <GlassSurface style={styles.surface}>
      <IconButton color={color} {...props} />
    </GlassSurface>
  );
}

const styles = StyleSheet.create({ surface: { borderRadius: radii.full, padding: spacing.xxs } });
