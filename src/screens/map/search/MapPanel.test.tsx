import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { toggleFavorite } from '@/services/local/favoritesStore';

import { createMe } from '../../../../test/accountFixtures';
import { createPin, createPinsResponse, createSearchResult } from '../../../../test/mapFixtures';
import { getMapProps, panMap, renderMapScreen } from '../../../../test/renderMapScreen';

async function typeSearchText(text: string) {
  await fireEvent(screen.getByLabelText('Search the map'), 'focus');
  await fireEvent.changeText(screen.getByLabelText('Search the map'), text);
}

it('shows the favourites while the search is empty', async () => {
  toggleFavorite(createPin({ name: 'OSP Turbia' }));
  await renderMapScreen();
  await typeSearchText('');
  expect(screen.getByText('OSP Turbia')).toBeOnTheScreen();
});

it('moves the map to the chosen result', async () => {
  await renderMapScreen({ routes: { 'GET /search': { items: [createSearchResult()] } } });
  await typeSearchText('polna 14');
  await fireEvent.press(await screen.findByText('Polna 14, Lipowo'));
  expect(getMapProps().move.camera.lat).toBeCloseTo(51.2);
});

it('still marks a result as approximate after it is chosen', async () => {
  await renderMapScreen({
    routes: { 'GET /search': { items: [createSearchResult({ approximate: true })] } },
  });
  await typeSearchText('polna 14');
  await fireEvent.press(await screen.findByText('Polna 14, Lipowo'));
  expect(screen.getByText(/This number is not on the map/)).toBeOnTheScreen();
});

describe("a member's search", () => {
  async function getSearchRequest() {
    const routes = { 'GET /search': { items: [] } };
    const { api } = await renderMapScreen({ me: createMe(), routes });
    await panMap({ lat: 54, lng: 22, zoom: 15 });
    await typeSearchText('polna');
    await screen.findByText('Nothing found');
    return api.getRequests('GET /search')[0]!;
  }

  it("is biased to the station, not to the map's centre", async () => {
    expect((await getSearchRequest()).params.near).toBe('51.1,18.9');
  });

  it('carries no token', async () => {
    expect((await getSearchRequest()).headers).not.toHaveProperty('Authorization');
  });
});

it('lists the nearest match first while offline', async () => {
  const pins = [createPin({ id: 'far', name: 'OSP Lipnica', lat: 52 }), createPin()];
  await renderMapScreen({
    me: createMe(),
    routes: { 'GET /brigade-pins': createPinsResponse(pins) },
  });
  await screen.findByLabelText('OSP Lipowo');
  await act(() => onlineManager.setOnline(false));
  await typeSearchText('lip');
  const names = (await screen.findAllByText(/^OSP /)).map(({ props }) => props.children);
  expect(names).toEqual(['OSP Lipowo', 'OSP Lipnica']);
});

it('finds brigades by name while offline, ignoring diacritics', async () => {
  const pins = [createPin({ name: 'OSP Łążek' })];
  await renderMapScreen({ routes: { 'GET /brigade-pins': createPinsResponse(pins) } });
  await screen.findByLabelText('OSP Łążek');
  await act(() => onlineManager.setOnline(false));
  await typeSearchText('lazek');
  expect(await screen.findByText('OSP Łążek')).toBeOnTheScreen();
});

it("lists the brigades by distance from the map's centre", async () => {
  const pins = [createPin({ id: 'far', name: 'OSP Daleka', lat: 52 }), createPin()];
  await renderMapScreen({
    me: createMe(),
    routes: { 'GET /brigade-pins': createPinsResponse(pins) },
  });
  await fireEvent.press(screen.getByRole('button', { name: 'List of brigades' }));
  const names = (await screen.findAllByText(/^OSP /)).map(({ props }) => props.children);
  expect(names).toEqual(['OSP Lipowo', 'OSP Daleka']);
});
