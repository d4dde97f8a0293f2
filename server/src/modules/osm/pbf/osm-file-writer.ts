import { appendFileSync, writeFileSync } from 'node:fs';
import { constants, deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { ELEMENTS_PER_BLOCK, type OsmElement } from '../elements.ts';
import { encodeDataBlock, encodeHeaderBlock } from './encode-block.ts';

function encodeBlob(type: 'OSMHeader' | 'OSMData', block: Uint8Array) {
  const blobWriter = new PbfWriter();
  blobWriter.writeVarintField(2, block.length);
  blobWriter.writeBytesField(3, deflateSync(block, { level: constants.Z_BEST_SPEED }));
  const blob = blobWriter.finish();

  const headerWriter = new PbfWriter();
  headerWriter.writeStringField(1, type);
  headerWriter.writeVarintField(3, blob.length);
  const header = headerWriter.finish();

  const lengthPrefix = Buffer.alloc(4);
  lengthPrefix.writeUInt32BE(header.length);
  return Buffer.concat([lengthPrefix, header, blob]);
}

/** Writes an .osm.pbf file in the order of the `add` calls. */
export class OsmFileWriter {
  private elements: OsmElement[] = [];

  constructor(private readonly filePath: string) {
    writeFileSync(filePath, encodeBlob('OSMHeader', encodeHeaderBlock()));
  }

  add(element: OsmElement) {
    const isBlockFull = this.elements.length === ELEMENTS_PER_BLOCK;
    if (isBlockFull || this.elements[0]?.type !== element.type) this.flush();
    this.elements.push(element);
  }

  /** Call this after the last element. */
  flush() {
    if (this.elements.length === 0) return;
    appendFileSync(this.filePath, encodeBlob('OSMData', encodeDataBlock(this.elements)));
    this.elements = [];
  }
}
