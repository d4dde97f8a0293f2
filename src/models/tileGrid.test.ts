import { isInBoundingBox } from './geo';
import { getTileAt, getTileBoundingBox, listTiles } from './tileGrid';

const WARSAW = { lat: 52.2297, lng: 21.0122 };

it('numbers tiles as the XYZ scheme does', () => {
  expect(getTileAt(WARSAW, 10)).toEqual({ z: 10, x: 571, y: 337 });
});

it('gives the bounding box that contains the points of a tile', () => {
  expect(isInBoundingBox(WARSAW, getTileBoundingBox(getTileAt(WARSAW, 13)))).toBe(true);
});

it('lists every tile that a bounding box touches', () => {
  expect(listTiles([-1, -1, 1, 1], 1)).toHaveLength(4);
});
