import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createClusterAppearance, createKmPostAppearance, MarkerGraphic } from '@/components/map';
import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { MarkerAppearance } from '@/services/device/mapView';

import type { ToggledLayer } from './useMapLayers';

function createTag(text: string, color: string): MarkerAppearance {
  return { badge: { text, color, shape: 'tag', size: 24 } };
}

const LEGENDS = {
  brigades: [
    [{ icon: 'station' }, 'map.legend.station'],
    [{ icon: 'rescueSystemStation' }, 'map.legend.rescueSystemStation'],
    [{ icon: 'stateStation' }, 'map.legend.stateStation'],
    [createClusterAppearance(12), 'map.legend.cluster'],
  ],
  hydrants: [
    [{ icon: 'hydrant' }, 'map.feature.hydrant'],
    [{ icon: 'suctionPoint' }, 'map.feature.suctionPoint'],
  ],
  orthophoto: [],
  houseNumbers: [[createTag('14A', '#FFFFFF'), 'map.legend.houseNumber']],
  kmPosts: [[createKmPostAppearance('95'), 'map.legend.kmPost']],
  roadNumbers: [
    [createTag('42', '#D7262C'), 'map.legend.nationalRoad'],
    [createTag('486', '#FFD520'), 'map.legend.voivodeshipRoad'],
    [createTag('3503E', '#FFFFFF'), 'map.legend.countyRoad'],
  ],
} as const satisfies Record<ToggledLayer, [MarkerAppearance, ParseKeys][]>;

export function LayerLegend({ layer }: { layer: ToggledLayer }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  if (LEGENDS[layer].length === 0) return null;

  return (
    <View style={styles.legend}>
      {LEGENDS[layer].map(([appearance, labelKey]) => (
        <View key={labelKey} style={styles.entry}>
          <View aria-hidden style={isNarrow && styles.symbolColumn}>
            <MarkerGraphic appearance={appearance} />
          </View>
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            {t(labelKey)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingLeft: spacing.xxl,
    paddingBottom: spacing.md,
  },
  // `minWidth` aligns the second column after short labels.
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, minWidth: 80, maxWidth: '100%' },
  symbolColumn: { minWidth: 50, alignItems: 'center' },
  label: { flexShrink: 1 },
});
