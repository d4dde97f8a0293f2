import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ToggleChip } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { useIsWideLayout } from '../mapLayout';
import { LAYER_ICONS, LAYER_ORDER } from './layerIcons';
import type { MapLayersState } from './useMapLayers';

/** The chips scroll on a phone. On a wide window they wrap, because a mouse cannot swipe. */
export function LayerChips({ layers }: { layers: MapLayersState }) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const chips = LAYER_ORDER.map((layer) => (
    <ToggleChip
      key={layer}
      floating
      icon={LAYER_ICONS[layer]}
      label={t(`map.layers.${layer}.chip`)}
      selected={layers.enabled[layer]}
      onPress={() => layers.toggle(layer)}
    />
  ));

  if (isWide) return <View style={[styles.chips, styles.wrapped]}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  // The vertical padding keeps the chips' shadows inside the scroll view.
  chips: { columnGap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', pointerEvents: 'box-none' },
});
