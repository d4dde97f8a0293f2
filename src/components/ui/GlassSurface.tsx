import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, shadows, useTheme } from '@/constants/theme';

interface GlassSurfaceProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The background of a control that floats over a map or a photo. */
export function GlassSurface({ style, children }: GlassSurfaceProps) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();

  if (isLiquidGlassAvailable()) {
    return (
      <GlassView colorScheme={scheme} tintColor={colors.glass} style={style}>
        {children}
      </GlassView>
    );
  }

  // The blur is clipped in a layer of its own, because clipping the container removes its shadow.
  const borderRadius = StyleSheet.flatten(style)?.borderRadius;
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.backdrop, { borderRadius }]}>
        <BlurView
          tint={scheme}
          intensity={40}
          style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
        <View style={[StyleSheet.absoluteFill, styles.tint]} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { boxShadow: shadows.floating },
  backdrop: { position: 'absolute', inset: 0, zIndex: -1, overflow: 'hidden' },
  tint: { backgroundColor: colors.glass },
}));
