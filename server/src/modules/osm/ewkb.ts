import type { Point, Polygon } from './geometry.ts';

// Hexadecimal extended well-known binary, which PostGIS parses faster than text.

const LITTLE_ENDIAN = 1;
const SRID_FLAG = 0x2000_0000;
const SRID = 3857;
const LINE_STRING = 2;
const POLYGON = 3;
const MULTI_POLYGON = 6;

class GeometryWriter {
  private buffer = Buffer.allocUnsafe(256);
  private length = 0;

  /** Only the outermost geometry states the SRID. */
  writeHeader(type: number) {
    const isOutermost = this.length === 0;
    this.reserve(1);
    this.length = this.buffer.writeUInt8(LITTLE_ENDIAN, this.length);
    this.writeInteger(isOutermost ? type | SRID_FLAG : type);
    if (isOutermost) this.writeInteger(SRID);
  }

  writeInteger(value: number) {
    this.reserve(4);
    this.length = this.buffer.writeUInt32LE(value, this.length);
  }

  writePoints(points: Point[]) {
    this.writeInteger(points.length);
    this.reserve(points.length * 16);
    for (const { x, y } of points) {
      this.length = this.buffer.writeDoubleLE(x, this.length);
      this.length = this.buffer.writeDoubleLE(y, this.length);
    }
  }

  toHex() {
    return this.buffer.toString('hex', 0, this.length);
  }

  private reserve(byteCount: number) {
    if (this.length + byteCount <= this.buffer.length) return;
    this.buffer = Buffer.concat([this.buffer], (this.length + byteCount) * 2);
  }
}

export function encodeLine(points: Point[]) {
  const writer = new GeometryWriter();
  writer.writeHeader(LINE_STRING);
  writer.writePoints(points);
  return writer.toHex();
}

export function encodePolygons(polygons: Polygon[]) {
  const writer = new GeometryWriter();
  if (polygons.length > 1) {
    writer.writeHeader(MULTI_POLYGON);
    writer.writeInteger(polygons.length);
  }
  for (const { outerRing, innerRings } of polygons) {
    writer.writeHeader(POLYGON);
    writer.writeInteger(1 + innerRings.length);
    for (const ring of [outerRing, ...innerRings]) writer.writePoints(ring);
  }
  return writer.toHex();
}
