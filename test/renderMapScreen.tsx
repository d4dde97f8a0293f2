import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { isInBoundingBox } from '@/models/geo';
import type { MapCamera } from '@/models/mapCamera';
import { MapScreen } from '@/screens/map/MapScreen';
import type { MapViewProps } from '@/services/device/mapView';

import { createPin, createPinsResponse } from './mapFixtures';
import { renderScreen } from './renderScreen';

/** About 110 m north of the fixture brigade's station. */
const HYDRANT = {
  id: 'hydrant-1',
  kind: 'hydrant',
  lat: 51.101,
  lng: 18.9,
  label: null,
  hydrantType: 'underground',
  diameterMm: 80,
  roadRef: null,
};

export async function renderMapScreen(options: Parameters<typeof renderScreen>[1] = {}) {
  const view = await renderScreen(MapScreen, {
    destinations: ['BrigadeCard'],
    ...options,
    routes: {
      'GET /brigade-pins': createPinsResponse([createPin()]),
      'GET /map-features': ({ params }) => {
        const [minLng = 0, minLat = 0, maxLng = 0, maxLat = 0] = String(params.bbox)
          .split(',')
          .map(Number);
        return {
          items: isInBoundingBox(HYDRANT, [minLng, minLat, maxLng, maxLat]) ? [HYDRANT] : [],
        };
      },
      ...options.routes,
    },
  });
  await waitFor(() => expect(screen.queryByText('Loading brigades…')).toBeNull());
  return view;
}

export function getMapProps() {
  return screen.getByTestId('map', { includeHiddenElements: true }).props as MapViewProps;
}

export function panMap(camera: Omit<MapCamera, 'headingDegrees'>) {
  return fireEvent(screen.getByTestId('map'), 'cameraChange', { ...camera, headingDegrees: 0 });
}
