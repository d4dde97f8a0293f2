import { installFakeApi } from '../../test/fakeApi';
import { createFakeTileStore } from '../../test/fakeMap';
import { useSavedAreaStore } from './local/savedAreaStore';
import { BRIGADE_PINS_PATH } from './mapService';
import {
  MAX_SAVED_AREA_BYTES,
  MAX_STORED_BYTES,
  removeSavedArea,
  saveArea,
  trimTileStore,
} from './offlineMapService';

const STATION = { name: 'OSP Lipowo', lat: 51.1, lng: 18.9 };
const DISTANT_TILE_PATH = 'base-light/14/1/1';

let tileStore: ReturnType<typeof createFakeTileStore>;

beforeEach(() => {
  tileStore = createFakeTileStore();
  installFakeApi({ 'GET /map-features': { items: [] } });
});

describe('saveArea', () => {
  it('stores both base maps, hydrants and posts, and no orthophoto', async () => {
    await saveArea(tileStore, STATION);
    const layerNames = new Set([...tileStore.entries.keys()].map((path) => path.split('/')[0]));
    expect(layerNames).toEqual(new Set(['base-light', 'base-dark', 'hydrant', 'kmPost']));
  });

  it('stops at the size limit', async () => {
    jest.mocked(tileStore.downloadTile).mockResolvedValue(1_000_000);
    await saveArea(tileStore, STATION);
    expect(useSavedAreaStore.getState().area?.sizeBytes).toBeLessThan(1.1 * MAX_SAVED_AREA_BYTES);
  });

  it('survives one failed request', async () => {
    jest.mocked(tileStore.downloadTile).mockRejectedValueOnce(new Error('Timeout.'));
    await saveArea(tileStore, STATION);
    expect(useSavedAreaStore.getState().area?.station).toEqual(STATION);
  });

  it('reports a failure and records no area', async () => {
    jest.mocked(tileStore.downloadTile).mockRejectedValue(new Error('The disk is full.'));
    await saveArea(tileStore, STATION);
    expect(useSavedAreaStore.getState()).toEqual({
      area: null,
      download: null,
      hasDownloadFailed: true,
    });
  });

  it('records no area when it is cancelled', async () => {
    const saving = saveArea(tileStore, STATION);
    useSavedAreaStore.getState().download!.controller.abort();
    await saving;
    expect(useSavedAreaStore.getState()).toEqual({
      area: null,
      download: null,
      hasDownloadFailed: false,
    });
  });
});

it('removes the files of the saved area and no others', async () => {
  await saveArea(tileStore, STATION);
  tileStore.entries.set(DISTANT_TILE_PATH, '');
  await removeSavedArea(tileStore);
  expect([...tileStore.entries.keys()]).toEqual([DISTANT_TILE_PATH]);
});

describe('trimTileStore', () => {
  it('keeps everything below the limit', async () => {
    tileStore.entries.set(DISTANT_TILE_PATH, '');
    await trimTileStore(tileStore);
    expect(tileStore.entries.size).toBe(1);
  });

  it('keeps only the saved area and the pins above the limit', async () => {
    await saveArea(tileStore, STATION);
    const expectedPaths = [...tileStore.entries.set(BRIGADE_PINS_PATH, '').keys()];
    tileStore.entries.set(DISTANT_TILE_PATH, '');
    await trimTileStore({ ...tileStore, getSizeBytes: async () => MAX_STORED_BYTES + 1 });
    expect([...tileStore.entries.keys()]).toEqual(expectedPaths);
  });
});
