import type { Point } from '../geodata/web-mercator.ts';
import type { ByteWriter } from './byte-writer.ts';
import type { Polygon } from './geometry.ts';

// Extended well-known binary, the binary input format of PostGIS.

export type Geometry = { line: Point[] } | { polygons: Polygon[] };

const BIG_ENDIAN = 0;
const SRID_FLAG = 0x2000_0000;
const SRID = 3857;
const LINE_STRING = 2;
const POLYGON = 3;
const MULTI_POLYGON = 6;

function writeHeader(bytes: ByteWriter, type: number) {
  bytes.writeInt8(BIG_ENDIAN);
  bytes.writeInt32(type | SRID_FLAG);
  bytes.writeInt32(SRID);
}

function writePoints(bytes: ByteWriter, points: Point[]) {
  bytes.writeInt32(points.length);
  for (const { x, y } of points) {
    bytes.writeFloat64(x);
    bytes.writeFloat64(y);
  }
}

export function writeGeometry(bytes: ByteWriter, geometry: Geometry) {
  if ('line' in geometry) {
    writeHeader(bytes, LINE_STRING);
    writePoints(bytes, geometry.line);
    return;
  }
  if (geometry.polygons.length > 1) {
    writeHeader(bytes, MULTI_POLYGON);
    bytes.writeInt32(geometry.polygons.length);
  }
  for (const { outerRing, innerRings } of geometry.polygons) {
    writeHeader(bytes, POLYGON);
    bytes.writeInt32(1 + innerRings.length);
    writePoints(bytes, outerRing);
    for (const innerRing of innerRings) writePoints(bytes, innerRing);
  }
}
