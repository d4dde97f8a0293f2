/**
 * Map data on the device, by `<layer>/<z>/<x>/<y>` path: the image tiles that the map view reads
 * offline, and grid cells of JSON, which are too large for AsyncStorage.
 */
export interface TileStore {
  /** Resolves to the size of the stored image, in bytes. */
  downloadTile(path: string, url: string): Promise<number>;
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  getSizeBytes(): Promise<number>;
  removeTiles(shouldRemove: (path: string) => boolean): Promise<void>;
}
