import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { listTileLayers } from '@/constants/tileLayers';
import { getRegion } from '@/models/mapCamera';
import type { MapViewProps } from '@/services/device/mapView';

import { PhoneMapView } from './PhoneMapView';

const mockSetCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MockMapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
    return <View testID="native-map" {...props} />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: (props: object) => <View testID="marker" {...props} />,
    Polyline: (props: object) => <View testID="polyline" {...props} />,
    UrlTile: (props: object) => <View testID="tiles" {...props} />,
  };
});

const SIZE = { width: 400, height: 800 };
const CAMERA = { lat: 51.1, lng: 18.9, zoom: 15, headingDegrees: 0 };

async function renderMap(overrides: Partial<MapViewProps> = {}) {
  const props: MapViewProps = {
    label: 'Map',
    size: SIZE,
    move: { camera: CAMERA, durationMs: 0 },
    tileLayers: listTileLayers({ orthophoto: true }, 'light', CAMERA.zoom),
    markers: [],
    polylines: [],
    isInteractive: true,
    onCameraChange: jest.fn(),
    ...overrides,
  };
  await render(<PhoneMapView {...props} />);
  return props;
}

const getTileProps = (name: string) =>
  screen.getAllByTestId('tiles').map(({ props }) => props[name]);

it('holds a camera move until the native map is ready', async () => {
  mockSetCamera.mockClear();
  await renderMap();
  expect(mockSetCamera).not.toHaveBeenCalled();

  await fireEvent(screen.getByTestId('native-map'), 'mapReady');
  expect(mockSetCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 15 }));
});

it('derives the zoom from the native region', async () => {
  const { onCameraChange } = await renderMap();
  const [minLng, , maxLng] = getRegion({ ...CAMERA, zoom: 12.5 }, SIZE).bbox;

  const region = { latitude: 51.1, longitude: 18.9, longitudeDelta: maxLng - minLng };
  await fireEvent(screen.getByTestId('native-map'), 'regionChangeComplete', region);

  expect(onCameraChange).toHaveBeenLastCalledWith({ ...CAMERA, zoom: 12.5 });
});

it("hides the platform's own map", async () => {
  await renderMap();
  const { mapType } = screen.getByTestId('native-map').props;
  expect(mapType).toBe(Platform.OS === 'android' ? 'none' : undefined);
  expect(getTileProps('shouldReplaceMapContent')).toEqual([true, false, false]);
});

it('stores every layer but the orthophoto, each at a plain path of its own', async () => {
  await renderMap();
  expect(getTileProps('tileCachePath')).toEqual([
    expect.stringMatching(/^\/.*tiles\/base-light$/),
    undefined,
    expect.stringMatching(/^\/.*tiles\/labels$/),
  ]);
});

it('reads only stored tiles while offline', async () => {
  await renderMap();
  await act(() => onlineManager.setOnline(false));
  expect(getTileProps('offlineMode')).toEqual([true, true, true]);
});

it('draws an icon as an image and not as a view', async () => {
  await renderMap({ markers: [{ ...CAMERA, id: '1', icon: 'hydrant', label: 'Hydrant' }] });
  expect(screen.getByTestId('marker').props.image).toBeDefined();
  expect(screen.getByTestId('marker')).toBeEmptyElement();
});
