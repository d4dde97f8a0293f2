import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createClusterAppearance, getStationIcon, MARKER_Z_INDEXES } from '@/components/map';
import { useBrigadePins } from '@/hooks/useBrigadePins';
import { createClusterIndex, listClusters, type BrigadePin } from '@/models/brigadePins';
import type { MapRegion, MapTarget } from '@/models/mapCamera';
import type { MapMarker } from '@/services/device/mapView';

interface BrigadeMarkerHandlers {
  onPinPress: (pin: BrigadePin) => void;
  /** Receives the view in which the cluster splits. */
  onClusterPress: (target: MapTarget) => void;
}

/** The pins and clusters inside `region`; none when it is undefined. */
export function useBrigadeMarkers(
  region: MapRegion | undefined,
  { onPinPress, onClusterPress }: BrigadeMarkerHandlers,
): MapMarker[] {
  const { t } = useTranslation();
  const { data: pins } = useBrigadePins();
  const index = useMemo(() => createClusterIndex(pins ?? []), [pins]);
  if (!region) return [];

  return listClusters(index, region).map((item) => {
    const { lat, lng } = item;
    const commonFields = { lat, lng, zIndex: MARKER_Z_INDEXES.station };
    if ('clusterId' in item) {
      return {
        ...commonFields,
        ...createClusterAppearance(item.brigadeCount),
        id: `cluster:${item.clusterId}`,
        label: t('map.cluster', { count: item.brigadeCount }),
        onPress: () =>
          onClusterPress({ lat, lng, zoom: index.getClusterExpansionZoom(item.clusterId) }),
      };
    }
    return {
      ...commonFields,
      id: item.id,
      icon: getStationIcon(item),
      label: item.name,
      onPress: () => onPinPress(item),
    };
  });
}
