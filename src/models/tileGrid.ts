import { toCoordinates, toWorldPoint, type BoundingBox, type Coordinates } from './geo';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export function getTileAt(coordinates: Coordinates, z: number): Tile {
  const { x, y } = toWorldPoint(coordinates);
  return { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
}

export function listTiles([minLng, minLat, maxLng, maxLat]: BoundingBox, z: number): Tile[] {
  const first = getTileAt({ lat: maxLat, lng: minLng }, z);
  const last = getTileAt({ lat: minLat, lng: maxLng }, z);
  const tiles: Tile[] = [];
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) tiles.push({ z, x, y });
  }
  return tiles;
}

export function getTileBoundingBox({ z, x, y }: Tile): BoundingBox {
  const southWest = toCoordinates({ x: x / 2 ** z, y: (y + 1) / 2 ** z });
  const northEast = toCoordinates({ x: (x + 1) / 2 ** z, y: y / 2 ** z });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** The key of a tile in the device's `TileStore`, and its path below the server's `/tiles/`. */
export function getTilePath(layerName: string, { z, x, y }: Tile): string {
  return `${layerName}/${z}/${x}/${y}`;
}
