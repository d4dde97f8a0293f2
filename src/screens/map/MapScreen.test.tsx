import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toggleFavorite } from '@/services/local/favoritesStore';
import { updateSettings, useSettingsStore } from '@/services/local/settingsStore';

import { BRIGADE_ID, createMe } from '../../../test/accountFixtures';
import { failWith, NETWORK_FAILURE } from '../../../test/fakeApi';
import { createFakeDeviceServices, FAKE_POSITION } from '../../../test/fakeDeviceServices';
import { createPin, createPinsResponse } from '../../../test/mapFixtures';
import { getMapProps, panMap, renderMapScreen } from '../../../test/renderMapScreen';

const me = createMe();

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const toggleLayer = (name: string) => fireEvent.press(screen.getByRole('checkbox', { name }));
const getTileLayerNames = () => getMapProps().tileLayers.map(({ name }) => name);

describe('opening position', () => {
  it('is the own station before a favourite', async () => {
    toggleFavorite(createPin({ id: 'favorite', lat: 50 }));
    await renderMapScreen({ me });
    expect(getMapProps().move.camera.lat).toBeCloseTo(51.1);
  });

  it('is a favourite for a visitor', async () => {
    toggleFavorite(createPin({ lat: 50 }));
    await renderMapScreen();
    expect(getMapProps().move.camera.lat).toBeCloseTo(50);
  });

  it('is all of Poland on a fresh install', async () => {
    await renderMapScreen();
    expect(getMapProps().move.camera.zoom).toBeLessThan(7);
  });

  it('is the position of a link', async () => {
    await renderMapScreen({ me, params: { lat: '53.5', lng: '20' } });
    expect(getMapProps().move.camera.lat).toBeCloseTo(53.5);
  });

  it('ignores a link that is not a position', async () => {
    await renderMapScreen({ me, params: { lat: 'north', lng: '20' } });
    expect(getMapProps().move.camera.lat).toBeCloseTo(51.1);
  });
});

describe('brigades', () => {
  it('opens the card of a tapped pin', async () => {
    const { getCurrentRoute } = await renderMapScreen();
    await pressButton('OSP Lipowo');
    expect(getCurrentRoute()).toMatchObject({
      name: 'BrigadeCard',
      params: { brigadeId: BRIGADE_ID },
    });
  });

  it('splits a tapped cluster into its pins', async () => {
    const pins = [createPin(), createPin({ id: 'second', name: 'JRG Lipowo', lng: 18.95 })];
    await renderMapScreen({ routes: { 'GET /brigade-pins': createPinsResponse(pins) } });
    await pressButton('2 brigades, zoom in');
    expect(await screen.findByRole('button', { name: 'JRG Lipowo' })).toBeOnTheScreen();
  });

  it('offers a retry when the pins fail to load', async () => {
    const { api } = await renderMapScreen({ routes: { 'GET /brigade-pins': failWith(500, 'X') } });
    await screen.findByText('Brigades did not load. Try again');
    api.setRoutes({ 'GET /brigade-pins': createPinsResponse([createPin()]) });
    await pressButton('Brigades did not load. Try again');
    expect(await screen.findByRole('button', { name: 'OSP Lipowo' })).toBeOnTheScreen();
  });

  it('shows the stored pins after a start without a connection', async () => {
    const { services, unmount } = await renderMapScreen();
    await screen.findByRole('button', { name: 'OSP Lipowo' });
    await unmount();

    onlineManager.setOnline(false);
    await renderMapScreen({ services, routes: { 'GET /brigade-pins': NETWORK_FAILURE } });
    expect(await screen.findByRole('button', { name: 'OSP Lipowo' })).toBeOnTheScreen();
    expect(screen.getByText('Offline – showing the saved map')).toBeOnTheScreen();
  });
});

describe('layers', () => {
  it('starts from the defaults in the settings', async () => {
    updateSettings({
      layerDefaults: { ...useSettingsStore.getState().layerDefaults, hydrants: true },
    });
    await renderMapScreen({ me });
    expect(await screen.findByRole('button', { name: 'Hydrant' })).toBeOnTheScreen();
  });

  it("shows a tapped hydrant's type, diameter and distance", async () => {
    await renderMapScreen({ me });
    await toggleLayer('Hydrants');
    await pressButton('Hydrant');
    for (const text of ['Underground', '80 mm', '110 m', 'From the station']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('zooms in to the hydrants from the hint', async () => {
    await renderMapScreen({ me });
    await panMap({ lat: 51.1, lng: 18.9, zoom: 10 });
    await toggleLayer('Hydrants');
    await pressButton('Zoom in to see hydrants');
    expect(await screen.findByRole('button', { name: 'Hydrant' })).toBeOnTheScreen();
  });

  it('does not present a failure as an area without hydrants', async () => {
    await renderMapScreen({ me, routes: { 'GET /map-features': failWith(500, 'X') } });
    await toggleLayer('Hydrants');
    expect(await screen.findByText('Hydrants did not load. Try again')).toBeOnTheScreen();
    expect(screen.queryByText('No hydrants mapped here')).toBeNull();
  });

  it('says that hydrants are not saved when offline', async () => {
    await renderMapScreen({ me, routes: { 'GET /map-features': NETWORK_FAILURE } });
    await act(() => onlineManager.setOnline(false));
    await toggleLayer('Hydrants');
    expect(await screen.findByText('Hydrants in this area are not saved')).toBeOnTheScreen();
  });

  it('draws labels over the orthophoto', async () => {
    await renderMapScreen({
      me,
      routes: { 'GET /tiles/orthophoto/status': { isAvailable: true } },
    });
    await toggleLayer('Orthophoto');
    expect(getTileLayerNames()).toEqual(['base-light', 'orthophoto', 'labels', 'road-numbers']);
  });

  it('falls back to the base map with a notice during an orthophoto outage', async () => {
    await renderMapScreen({
      me,
      routes: { 'GET /tiles/orthophoto/status': { isAvailable: false } },
    });
    await toggleLayer('Orthophoto');
    expect(await screen.findByText(/orthophoto service is not responding/)).toBeOnTheScreen();
    expect(getTileLayerNames()).toEqual(['base-light', 'road-numbers']);
  });
});

describe('my location', () => {
  it('centres the map without a request', async () => {
    const { api } = await renderMapScreen();
    await screen.findByRole('button', { name: 'OSP Lipowo' });
    const requestCount = api.requests.length;
    await pressButton('My location');
    await waitFor(() => expect(getMapProps().move.camera.lat).toBeCloseTo(FAKE_POSITION.lat, 5));
    expect(api.requests).toHaveLength(requestCount);
  });

  it('leads to the settings when the permission is denied', async () => {
    const services = createFakeDeviceServices();
    jest.mocked(services.location.requestPermission).mockResolvedValue('denied');
    await renderMapScreen({ services });
    await pressButton('My location');
    await pressButton('Open settings');
    expect(services.location.openSettings).toHaveBeenCalled();
  });

  it('says so when there is no fix', async () => {
    const services = createFakeDeviceServices();
    jest.mocked(services.location.getCurrentPosition).mockRejectedValue(new Error('Timeout.'));
    await renderMapScreen({ services });
    await pressButton('My location');
    expect(await screen.findByText('Position not found')).toBeOnTheScreen();
  });
});
