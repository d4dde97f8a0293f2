import type { TileStore } from '@/services/device/tileStore';

const CACHE_NAME = 'zastep-tiles';
const KEY_PREFIX = '/stored-tiles/';

async function storeBlob(path: string, blob: Blob): Promise<number> {
  const cache = await caches.open(CACHE_NAME);
  const headers = { 'content-length': String(blob.size) };
  await cache.put(KEY_PREFIX + path, new Response(blob, { headers }));
  return blob.size;
}

/** Browsers offer the Cache API only on HTTPS and on localhost. */
export async function findStoredTile(path: string): Promise<Response | undefined> {
  if (!isSecureContext) return undefined;
  return caches.match(KEY_PREFIX + path, { cacheName: CACHE_NAME });
}

export const browserTileStore: TileStore = {
  async downloadTile(path, url) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`Tile ${path} returned status ${response.status}.`);
    return storeBlob(path, await response.blob());
  },

  async readText(path) {
    const response = await findStoredTile(path);
    return response ? response.text() : null;
  },

  async writeText(path, text) {
    await storeBlob(path, new Blob([text]));
  },

  async getSizeBytes() {
    const responses = await (await caches.open(CACHE_NAME)).matchAll();
    return responses.reduce((sum, { headers }) => sum + Number(headers.get('content-length')), 0);
  },

  async removeTiles(shouldRemove) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const path = new URL(request.url).pathname.slice(KEY_PREFIX.length);
      if (shouldRemove(path)) await cache.delete(request);
    }
  },
};
