import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup, Sheet, SwitchRow } from '@/components/ui';
import { useHasPhoneFeatures } from '@/hooks/usePhoneFeatures';
import type { Coordinates } from '@/models/geo';

import { LAYER_ICONS, LAYER_ORDER } from './layerIcons';
import { LayerLegend } from './LayerLegend';
import { SavedAreaCard } from './SavedAreaCard';
import type { MapLayersState, ToggledLayer } from './useMapLayers';

interface LayersSheetProps {
  visible: boolean;
  onClose: () => void;
  layers: MapLayersState;
  mapCenter: Coordinates;
}

export function LayersSheet({ visible, onClose, layers, mapCenter }: LayersSheetProps) {
  const { t } = useTranslation();
  const canSaveArea = useHasPhoneFeatures();

  function getSubtitle(layer: ToggledLayer): string | undefined {
    if (layer === 'orthophoto') return t('map.legend.orthophoto');
    return layers.needsZoom(layer) ? t('map.layers.needsZoom') : undefined;
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('map.layers.title')}>
      {canSaveArea && <SavedAreaCard mapCenter={mapCenter} />}
      <RowGroup>
        {(['brigades', ...LAYER_ORDER] as const).map((layer) => (
          <View key={layer}>
            <SwitchRow
              icon={LAYER_ICONS[layer]}
              title={t(`map.layers.${layer}.name`)}
              subtitle={getSubtitle(layer)}
              value={layers.enabled[layer]}
              onValueChange={() => layers.toggle(layer)}
            />
            <LayerLegend layer={layer} />
          </View>
        ))}
      </RowGroup>
    </Sheet>
  );
}
