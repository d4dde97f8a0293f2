import { type OsmNode, UNITS_PER_DEGREE } from './elements.ts';

const CHUNK_CAPACITY = 65_536;
const MAX_ID_OFFSET = 2 ** 32 - 1;

/** Returns the last index below `length` whose value is at most `target`, or 0. */
function searchSorted(values: ArrayLike<number>, length: number, target: number) {
  let low = 0;
  let high = length - 1;
  while (low < high) {
    const middle = (low + high + 1) >>> 1;
    if ((values[middle] ?? Infinity) <= target) low = middle;
    else high = middle - 1;
  }
  return low;
}

class NodeChunk {
  length = 0;
  readonly idOffsets = new Uint32Array(CHUNK_CAPACITY);
  readonly lats = new Int32Array(CHUNK_CAPACITY);
  readonly lons = new Int32Array(CHUNK_CAPACITY);
  readonly marks = new Uint8Array(CHUNK_CAPACITY);
  private lastIndex = 0;

  constructor(readonly firstId: number) {}

  findIndex(id: number) {
    const idOffset = id - this.firstId;
    // The nodes of a way were usually created together, so the next one is worth a try.
    const nextIndex = this.lastIndex + 1;
    const isNext = nextIndex < this.length && this.idOffsets[nextIndex] === idOffset;
    this.lastIndex = isNext ? nextIndex : searchSorted(this.idOffsets, this.length, idOffset);
    return this.idOffsets[this.lastIndex] === idOffset ? this.lastIndex : undefined;
  }

  getNode(index: number): OsmNode {
    return {
      type: 'node',
      id: this.firstId + (this.idOffsets[index] ?? 0),
      lat: (this.lats[index] ?? 0) / UNITS_PER_DEGREE,
      lon: (this.lons[index] ?? 0) / UNITS_PER_DEGREE,
    };
  }
}

/** The position of every node in 13 bytes, outside the JavaScript heap. Ids must ascend. */
export class NodeStore {
  private readonly chunks: NodeChunk[] = [];
  private readonly firstIds: number[] = [];

  add({ id, lat, lon }: OsmNode) {
    let chunk = this.chunks.at(-1);
    if (!chunk || chunk.length === CHUNK_CAPACITY || id - chunk.firstId > MAX_ID_OFFSET) {
      chunk = new NodeChunk(id);
      this.chunks.push(chunk);
      this.firstIds.push(id);
    }
    chunk.idOffsets[chunk.length] = id - chunk.firstId;
    chunk.lats[chunk.length] = Math.round(lat * UNITS_PER_DEGREE);
    chunk.lons[chunk.length] = Math.round(lon * UNITS_PER_DEGREE);
    chunk.length++;
  }

  get(id: number) {
    const chunk = this.findChunk(id);
    const index = chunk?.findIndex(id);
    return index === undefined ? undefined : chunk?.getNode(index);
  }

  /** Returns false if the extract lacks the node. */
  mark(id: number) {
    const chunk = this.findChunk(id);
    const index = chunk?.findIndex(id);
    if (!chunk || index === undefined) return false;
    chunk.marks[index] = 1;
    return true;
  }

  *listMarked() {
    for (const chunk of this.chunks) {
      for (let index = 0; index < chunk.length; index++) {
        if (chunk.marks[index]) yield chunk.getNode(index);
      }
    }
  }

  private findChunk(id: number) {
    return this.chunks[searchSorted(this.firstIds, this.firstIds.length, id)];
  }
}
