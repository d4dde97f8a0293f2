import { WORLD_SIZE } from '../geodata/web-mercator.ts';

export const MAX_ZOOM = 19;
/** The side of a tile in points. Its image has `scale` times as many pixels. */
export const TILE_POINTS = 256;
export const METATILE_SIDE = 2;
export const POLAND_BOUNDS = { minLng: 14, minLat: 48.9, maxLng: 24.2, maxLat: 55 };

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/** A square of `side` by `side` tiles, rendered in one pass. `x` and `y` are its top left tile. */
export interface Metatile extends TileCoordinates {
  side: number;
}

/** Units of EPSG:3857 in one point of the screen. */
export function getUnitsPerPoint(zoom: number) {
  return WORLD_SIZE / TILE_POINTS / 2 ** zoom;
}

export function getTilePath({ z, x, y }: TileCoordinates) {
  return `${z}/${x}/${y}`;
}

export function getTileAt(lat: number, lng: number, z: number): TileCoordinates {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    z,
    x: Math.floor(((lng + 180) / 360) * 2 ** z),
    y: Math.floor(((1 - mercatorY / Math.PI) / 2) * 2 ** z),
  };
}

export function getMetatile({ z, x, y }: TileCoordinates): Metatile {
  const side = Math.min(METATILE_SIDE, 2 ** z);
  return { z, x: x - (x % side), y: y - (y % side), side };
}

/** Row by row, from the top left. */
export function listTiles({ z, x, y, side }: Metatile): TileCoordinates[] {
  return Array.from({ length: side * side }, (_, index) => ({
    z,
    x: x + (index % side),
    y: y + Math.floor(index / side),
  }));
}

/** Returns minX, minY, maxX and maxY in EPSG:3857. */
export function getExtent({ z, x, y, side }: Metatile) {
  const tileSize = WORLD_SIZE / 2 ** z;
  const minX = x * tileSize - WORLD_SIZE / 2;
  const maxY = WORLD_SIZE / 2 - y * tileSize;
  return [minX, maxY - side * tileSize, minX + side * tileSize, maxY];
}
