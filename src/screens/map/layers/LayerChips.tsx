import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ToggleChip } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { LAYER_ICONS, LAYER_ORDER } from './layerIcons';
import type { MapLayersState } from './useMapLayers';

export function LayerChips({ layers }: { layers: MapLayersState }) {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {LAYER_ORDER.map((layer) => (
        <ToggleChip
          key={layer}
          floating
          icon={LAYER_ICONS[layer]}
          label={t(`map.layers.${layer}.chip`)}
          selected={layers.enabled[layer]}
          onPress={() => layers.toggle(layer)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  // The vertical padding keeps the chips' shadows inside the scroll view.
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
