import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/services/device/mapView';
import type { TileStore } from '@/services/device/tileStore';

const FAKE_TILE_SIZE_BYTES = 30_000;

/**
 * Markers are found by their label. The view with the test ID `map` carries every prop, so a test
 * can read `props.move` or fire `cameraChange`, `userGesture` and `press`.
 */
export function FakeMapView(props: MapViewProps) {
  const reportCamera = useEffectEvent(props.onCameraChange);
  useEffect(() => reportCamera(props.move.camera), [props.move]);

  return (
    <View {...props} testID="map" aria-label={props.label}>
      {props.markers.map(({ id, label, onPress }) => (
        <Pressable
          key={id}
          role={onPress ? 'button' : 'img'}
          aria-label={label}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

export function createFakeTileStore(): TileStore & { entries: Map<string, string> } {
  const entries = new Map<string, string>();
  return {
    entries,
    downloadTile: jest.fn(async (path, url) => {
      entries.set(path, url);
      return FAKE_TILE_SIZE_BYTES;
    }),
    readText: async (path) => entries.get(path) ?? null,
    writeText: async (path, text) => void entries.set(path, text),
    getSizeBytes: async () => entries.size * FAKE_TILE_SIZE_BYTES,
    async removeTiles(shouldRemove) {
      for (const path of entries.keys()) if (shouldRemove(path)) entries.delete(path);
    },
  };
}
