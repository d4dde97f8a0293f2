import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { LAYER_MIN_ZOOMS } from '@/constants/tileLayers';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { useSettingsStore, type MapLayer } from '@/services/local/settingsStore';
import { fetchIsOrthophotoAvailable } from '@/services/mapService';

export type ToggledLayer = MapLayer | 'brigades';
export type MapLayersState = ReturnType<typeof useMapLayers>;

const ORTHOPHOTO_POLL_INTERVAL_MS = 10_000;

/** A phone's map reports no tile errors, so the server is asked about its upstream. */
function useHasOrthophotoOutage(isLayerOn: boolean): boolean {
  const isFocused = useIsFocused();
  const { data: isAvailable } = useQuery({
    queryKey: ['public', 'orthophotoStatus'],
    queryFn: fetchIsOrthophotoAvailable,
    enabled: isLayerOn && isFocused,
    staleTime: 0,
    refetchInterval: ORTHOPHOTO_POLL_INTERVAL_MS,
    meta: { persist: false },
  });
  return isLayerOn && isAvailable === false;
}

/** The defaults come from the settings; a toggle lasts until the app is closed. */
export function useMapLayers(zoom: number | undefined) {
  const { haptics } = useDeviceServices();
  const defaults = useSettingsStore((settings) => settings.layerDefaults);
  const [toggles, setToggles] = useState<Partial<Record<ToggledLayer, boolean>>>({});
  const enabled = { brigades: true, ...defaults, ...toggles };
  const hasOrthophotoOutage = useHasOrthophotoOutage(enabled.orthophoto);

  function needsZoom(layer: ToggledLayer): boolean {
    if (layer === 'brigades' || zoom === undefined) return false;
    return enabled[layer] && zoom < LAYER_MIN_ZOOMS[layer];
  }

  // Numbers are on by default, so their hint is shown only after the user turns them on.
  const hintedLayer = (['hydrants', 'kmPosts', 'houseNumbers', 'roadNumbers'] as const).find(
    (layer) => needsZoom(layer) && (toggles[layer] || layer === 'hydrants' || layer === 'kmPosts'),
  );

  return {
    enabled,
    drawn: { ...enabled, orthophoto: enabled.orthophoto && !hasOrthophotoOutage },
    hasOrthophotoOutage,
    hintedLayer,
    needsZoom,
    toggle(layer: ToggledLayer) {
      haptics.playSelection();
      setToggles({ ...toggles, [layer]: !enabled[layer] });
    },
  };
}
