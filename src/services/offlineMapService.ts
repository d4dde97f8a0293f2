import { resolveApiUrl } from '@/constants/config';
import type { Coordinates } from '@/models/geo';
import { listAreaCells, listAreaTiles } from '@/models/savedArea';
import { getTilePath } from '@/models/tileGrid';

import type { TileStore } from './device/tileStore';
import { useSavedAreaStore, type Station } from './local/savedAreaStore';
import { BRIGADE_PINS_PATH, FEATURE_CELL_ZOOMS, fetchMapFeatures } from './mapService';

export const MAX_SAVED_AREA_BYTES = 80_000_000;
export const MAX_STORED_BYTES = 250_000_000;
const PARALLEL_DOWNLOAD_COUNT = 6;
/** Navigation uses the dark map after dusk, whatever the app's theme. */
const BASE_LAYER_NAMES = ['base-light', 'base-dark'];

interface AreaFile {
  path: string;
  /** Resolves to the stored size, in bytes. */
  download(): Promise<number>;
}

function listAreaFiles(tileStore: TileStore, center: Coordinates): AreaFile[] {
  const featureFiles = (['hydrant', 'kmPost'] as const).flatMap((kind) =>
    listAreaCells(center, FEATURE_CELL_ZOOMS[kind]).map((cell) => {
      const path = getTilePath(kind, cell);
      async function download() {
        const text = JSON.stringify(await fetchMapFeatures(kind, cell));
        await tileStore.writeText(path, text);
        return text.length;
      }
      return { path, download };
    }),
  );
  const tileFiles = listAreaTiles(center)
    .flatMap((tile) => BASE_LAYER_NAMES.map((name) => getTilePath(name, tile)))
    .map((path) => ({
      path,
      download: () => tileStore.downloadTile(path, resolveApiUrl(`/tiles/${path}`)),
    }));
  return [...featureFiles, ...tileFiles];
}

function getSavedPaths(tileStore: TileStore): Set<string> {
  const { area } = useSavedAreaStore.getState();
  return new Set(area ? listAreaFiles(tileStore, area.station).map(({ path }) => path) : []);
}

/** Resolves to the total size. Stops at the size limit, and tries each file twice. */
async function downloadFiles(files: AreaFile[], controller: AbortController): Promise<number> {
  let sizeBytes = 0;
  for (let index = 0; index < files.length; index += PARALLEL_DOWNLOAD_COUNT) {
    if (controller.signal.aborted || sizeBytes >= MAX_SAVED_AREA_BYTES) break;
    useSavedAreaStore.setState({ download: { progress: index / files.length, controller } });
    const batch = files.slice(index, index + PARALLEL_DOWNLOAD_COUNT);
    const sizes = await Promise.all(batch.map((file) => file.download().catch(file.download)));
    sizeBytes += sizes.reduce((sum, size) => sum + size);
  }
  return sizeBytes;
}

/** A failed or cancelled download leaves the previous area as it was. */
export async function saveArea(tileStore: TileStore, { name, lat, lng }: Station): Promise<void> {
  if (useSavedAreaStore.getState().download) return;
  const station = { name, lat, lng };
  const controller = new AbortController();
  useSavedAreaStore.setState({ hasDownloadFailed: false });
  try {
    const sizeBytes = await downloadFiles(listAreaFiles(tileStore, station), controller);
    if (controller.signal.aborted) return;
    useSavedAreaStore.setState({ area: { station, sizeBytes, savedAt: Date.now() } });
  } catch {
    useSavedAreaStore.setState({ hasDownloadFailed: !controller.signal.aborted });
  } finally {
    useSavedAreaStore.setState({ download: null });
  }
}

export async function removeSavedArea(tileStore: TileStore): Promise<void> {
  const savedPaths = getSavedPaths(tileStore);
  useSavedAreaStore.setState({ area: null, hasDownloadFailed: false });
  await tileStore.removeTiles((path) => savedPaths.has(path));
}

/** react-native-maps never evicts. Above the limit, only the saved area and the pins are kept. */
export async function trimTileStore(tileStore: TileStore): Promise<void> {
  if ((await tileStore.getSizeBytes()) <= MAX_STORED_BYTES) return;
  const keptPaths = getSavedPaths(tileStore).add(BRIGADE_PINS_PATH);
  await tileStore.removeTiles((path) => !keptPaths.has(path));
}
