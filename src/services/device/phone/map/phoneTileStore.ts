import { Directory, File, Paths } from 'expo-file-system';

import type { TileStore } from '@/services/device/tileStore';

// Not in the cache directory, which the system may empty together with the saved area.
const DIRECTORY_NAME = 'tiles';

/** react-native-maps keeps a layer's tiles at `<z>/<x>/<y>` below this plain path. */
export function getLayerDirectoryPath(layerName: string): string {
  const { uri } = new Directory(Paths.document, DIRECTORY_NAME, layerName);
  return decodeURI(uri.replace(/^file:\/\//, '').replace(/\/$/, ''));
}

function getFile(path: string): File {
  return new File(Paths.document, DIRECTORY_NAME, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function removeFiles(
  directory: Directory,
  pathPrefix: string,
  shouldRemove: (path: string) => boolean,
): Promise<void> {
  // File operations are synchronous: yield to the event loop between directories.
  await new Promise((resolve) => setTimeout(resolve));
  for (const entry of directory.list()) {
    const path = pathPrefix + entry.name;
    if (entry instanceof Directory) await removeFiles(entry, `${path}/`, shouldRemove);
    else if (shouldRemove(path)) entry.delete();
  }
}

export const phoneTileStore: TileStore = {
  async downloadTile(path, url) {
    const file = await File.downloadFileAsync(url, prepareFile(path), { idempotent: true });
    return file.size;
  },

  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, text) {
    await prepareFile(path).write(text);
  },

  async getSizeBytes() {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  async removeTiles(shouldRemove) {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    if (directory.exists) await removeFiles(directory, '', shouldRemove);
  },
};
