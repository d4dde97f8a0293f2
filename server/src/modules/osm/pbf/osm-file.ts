import { type FileHandle, open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { PbfReader } from 'pbf';
import { OperatorError } from '../../../lib/errors.ts';
import { ELEMENTS_PER_BLOCK } from '../elements.ts';
import { listElements } from './decode-block.ts';

// The format: https://wiki.openstreetmap.org/wiki/PBF_Format.

const LENGTH_PREFIX_BYTES = 4;
const MAX_HEADER_BYTES = 64 * 1024;
const READ_AHEAD_BLOCK_COUNT = 4;
const inflateAsync = promisify(inflate);

export interface BlockLocation {
  offset: number;
  byteCount: number;
}

async function readBytes(file: FileHandle, { offset, byteCount }: BlockLocation) {
  const { buffer, bytesRead } = await file.read(
    Buffer.allocUnsafe(byteCount),
    0,
    byteCount,
    offset,
  );
  return buffer.subarray(0, bytesRead);
}

function decodeBlobHeader(bytes: Buffer) {
  return new PbfReader(bytes).readFields(
    (field, header, reader) => {
      if (field === 1) header.type = reader.readString();
      if (field === 3) header.byteCount = reader.readVarint();
    },
    { type: '', byteCount: 0 },
  );
}

async function decompressBlob(bytes: Buffer) {
  const reader = new PbfReader(bytes);
  const { raw, zlib } = reader.readFields<{ raw?: Uint8Array; zlib?: Uint8Array }>(
    (field, blob) => {
      if (field === 1) blob.raw = reader.readBytes();
      if (field === 3) blob.zlib = reader.readBytes();
    },
    {},
  );
  if (raw) return raw;
  if (zlib) return inflateAsync(zlib, { chunkSize: 1024 * 1024 });
  throw new Error('the compression is not zlib');
}

/** Reads only the block headers, so a truncated file is refused within seconds. */
async function locateDataBlocks(file: FileHandle) {
  const { size } = await file.stat();
  const signature = await readBytes(file, { offset: 0, byteCount: 32 });
  if (!signature.includes('OSMHeader')) {
    throw new OperatorError('The file is not an OpenStreetMap extract in the .osm.pbf format.');
  }
  const truncationError = new OperatorError(
    `The file is truncated: it ends inside a block, after ${size} bytes. Download it again.`,
  );
  const blocks: BlockLocation[] = [];
  for (let offset = 0; offset < size;) {
    const headerOffset = offset + LENGTH_PREFIX_BYTES;
    if (headerOffset > size) throw truncationError;
    const prefix = await readBytes(file, { offset, byteCount: LENGTH_PREFIX_BYTES });
    const headerBytes = prefix.readUInt32BE();
    if (headerBytes === 0 || headerBytes > MAX_HEADER_BYTES) {
      throw new OperatorError(`The file is damaged at byte ${offset}. Download it again.`);
    }
    if (headerOffset + headerBytes > size) throw truncationError;
    const header = decodeBlobHeader(
      await readBytes(file, { offset: headerOffset, byteCount: headerBytes }),
    );
    const block = { offset: headerOffset + headerBytes, byteCount: header.byteCount };
    offset = block.offset + block.byteCount;
    if (offset > size) throw truncationError;
    if (header.type === 'OSMData') blocks.push(block);
  }
  return blocks;
}

export class OsmFile {
  private constructor(
    private readonly file: FileHandle,
    readonly blocks: BlockLocation[],
  ) {}

  static async open(filePath: string) {
    const file = await open(filePath);
    try {
      return new OsmFile(file, await locateDataBlocks(file));
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  /** Yields the inflated blocks. The next ones are inflated while the caller works. */
  readBlocks(blocks = this.blocks): AsyncIterable<Uint8Array> {
    return Readable.from(blocks).map((block: BlockLocation) => this.inflateBlock(block), {
      concurrency: READ_AHEAD_BLOCK_COUNT,
    });
  }

  /**
   * The format has no end marker. But a published extract ends with relations, and only the last
   * block of each element type is less than full. Two blocks are a minimal file: nodes and ways.
   */
  async hasRegularEnd() {
    const lastBlock = this.blocks.at(-1);
    if (!lastBlock) return true;
    const elements = listElements(await this.inflateBlock(lastBlock));
    if (elements.length === ELEMENTS_PER_BLOCK) return false;
    return elements.at(-1)?.type === 'relation' || this.blocks.length <= 2;
  }

  /** Relations end a sorted file, so this reads backwards and skips nearly all of it. */
  async *readRelations() {
    for await (const block of this.readBlocks(this.blocks.toReversed())) {
      const elements = listElements(block);
      const relations = elements.filter((element) => element.type === 'relation');
      yield* relations;
      if (relations.length < elements.length) return;
    }
  }

  close() {
    return this.file.close();
  }

  private async inflateBlock(block: BlockLocation) {
    const bytes = await readBytes(this.file, block);
    return decompressBlob(bytes).catch((error: unknown) => {
      throw new OperatorError(`The file is damaged at byte ${block.offset} (${String(error)}).`);
    });
  }
}
