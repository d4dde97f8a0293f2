import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { MARKER_ICONS } from '@/constants/markerIcons';
import { getReadableTextColor, radii, spacing, themes } from '@/constants/theme';
import type { MarkerAppearance, MarkerBadge } from '@/services/device/mapView';

function BadgeGraphic({ badge: { text, color, shape, size } }: { badge: MarkerBadge }) {
  return (
    <View
      style={[
        styles.badge,
        styles[shape],
        { minWidth: size, height: size, backgroundColor: color },
      ]}
    >
      <AppText
        variant={size >= 40 ? 'meta' : 'caption'}
        weight="bold"
        tint={getReadableTextColor(color)}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The picture of a marker, on a map or beside text. */
export function MarkerGraphic({ appearance }: { appearance: MarkerAppearance }) {
  if ('badge' in appearance) return <BadgeGraphic badge={appearance.badge} />;

  const { size, svg } = MARKER_ICONS[appearance.icon];
  return (
    <View aria-hidden style={{ transform: [{ rotate: `${appearance.rotationDegrees ?? 0}deg` }] }}>
      <SvgXml xml={svg} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: themes.light.colors.background,
  },
  circle: { borderRadius: radii.full, paddingHorizontal: spacing.xxs },
  tag: { borderRadius: 6, paddingHorizontal: spacing.xs },
});
