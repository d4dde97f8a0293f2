import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMap, type AppMapHandle } from '@/components/map';
import type { BrigadePin } from '@/models/brigadePins';
import type { Coordinates } from '@/models/geo';
import type { MapRegion } from '@/models/mapCamera';
import type { ScreenProps } from '@/navigation/types';
import type { SearchResult } from '@/services/searchService';

import { LayersSheet } from './layers/LayersSheet';
import { useMapLayers } from './layers/useMapLayers';
import { MapFooter } from './MapFooter';
import { MapHeader } from './MapHeader';
import { DETAIL_ZOOM, STATION_ZOOM, useIsWideLayout } from './mapLayout';
import { MapStatus } from './MapStatus';
import { parseLinkedTarget } from './parseLinkedTarget';
import { MapPanel, type PanelMode } from './search/MapPanel';
import { SelectionCard } from './SelectionCard';
import { StatusPill } from './StatusPill';
import { useBrigadeMarkers } from './useBrigadeMarkers';
import { useMapSelection } from './useMapSelection';
import { useOpeningTarget } from './useOpeningTarget';
import { useOwnPosition } from './useOwnPosition';
import { useTileStoreTrim } from './useTileStoreTrim';

const RESULT_ZOOMS: Record<SearchResult['kind'], number> = {
  brigade: STATION_ZOOM,
  locality: 14,
  street: 16,
  address: DETAIL_ZOOM,
  roadPosition: 15,
  coordinates: 16,
};
const OWN_POSITION_ZOOM = 16;

interface MapScreenProps extends ScreenProps<'Map'> {
  onRegionChange?: (region: MapRegion) => void;
}

export function MapScreen({ navigation, route: { params }, onRegionChange }: MapScreenProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const mapRef = useRef<AppMapHandle>(null);
  const [region, setRegion] = useState<MapRegion>();
  const [panelMode, setPanelMode] = useState<PanelMode>('closed');
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  const openingTarget = useOpeningTarget();
  const linkedTarget = useMemo(() => parseLinkedTarget(params), [params]);
  const layers = useMapLayers(region?.zoom);
  const selection = useMapSelection();
  const ownPosition = useOwnPosition();
  useTileStoreTrim();

  // New params may repeat the previous position, which `target` alone would ignore.
  useEffect(() => {
    if (linkedTarget) mapRef.current?.moveTo(linkedTarget);
  }, [linkedTarget]);

  function handleRegionChange(newRegion: MapRegion) {
    setRegion(newRegion);
    onRegionChange?.(newRegion);
  }

  function moveTo({ lat, lng }: Coordinates, zoom: number) {
    mapRef.current?.moveTo({ lat, lng, zoom });
  }

  function openBrigade(brigadeId: string) {
    navigation.navigate('BrigadeCard', { brigadeId });
  }

  function showResult(result: SearchResult) {
    moveTo(result, RESULT_ZOOMS[result.kind]);
    selection.selectPlace(result.brigadeId ? null : result);
    if (result.brigadeId) openBrigade(result.brigadeId);
  }

  function showListedPin(pin: BrigadePin) {
    moveTo(pin, STATION_ZOOM);
    openBrigade(pin.id);
  }

  function dismissOverlays() {
    selection.selectFeature(null);
    setPanelMode('closed');
  }

  async function showOwnPosition() {
    const position = await ownPosition.locate();
    if (position) moveTo(position, Math.max(region?.zoom ?? 0, OWN_POSITION_ZOOM));
  }

  const brigadeMarkers = useBrigadeMarkers(layers.enabled.brigades ? region : undefined, {
    onPinPress: ({ id }) => openBrigade(id),
    onClusterPress: (target) => mapRef.current?.moveTo(target),
  });

  const hasCard = Boolean(ownPosition.problem ?? selection.feature ?? selection.place);
  const isMapCovered = panelMode !== 'closed' && !isWide;
  return (
    <View style={styles.fill}>
      {/* Not collapsable: un-flattening it for `aria-hidden` would detach the native map. */}
      <View style={styles.fill} aria-hidden={isMapCovered} collapsable={false}>
        <AppMap
          ref={mapRef}
          label={t('map.label')}
          target={linkedTarget ?? openingTarget}
          layers={layers.drawn}
          markers={[...brigadeMarkers, ...selection.markers]}
          ownPosition={ownPosition.position}
          selectedFeature={selection.feature}
          onRegionChange={handleRegionChange}
          onFeaturePress={selection.selectFeature}
          onPress={dismissOverlays}
        />
        <MapHeader layers={layers} isPanelOpen={panelMode !== 'closed'}>
          {ownPosition.isLocating && <StatusPill message={t('map.location.locating')} />}
          {region && (
            <MapStatus layers={layers} region={region} onZoomTo={(zoom) => moveTo(region, zoom)} />
          )}
        </MapHeader>
        <MapFooter
          card={
            hasCard && (
              <SelectionCard selection={selection} ownPosition={ownPosition} layers={layers} />
            )
          }
          onZoomBy={(zoomDelta) => mapRef.current?.zoomBy(zoomDelta)}
          onListPress={() => setPanelMode(panelMode === 'list' ? 'closed' : 'list')}
          onLayersPress={() => setIsLayersSheetOpen(true)}
          onLocatePress={showOwnPosition}
        />
      </View>
      {region && (
        <>
          <MapPanel
            mode={panelMode}
            onModeChange={setPanelMode}
            mapCenter={region}
            onResultPress={showResult}
            onPinPress={showListedPin}
          />
          <LayersSheet
            visible={isLayersSheetOpen}
            onClose={() => setIsLayersSheetOpen(false)}
            layers={layers}
            mapCenter={region}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
