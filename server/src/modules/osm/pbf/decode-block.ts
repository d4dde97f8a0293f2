import { PbfReader } from 'pbf';
import {
  ELEMENT_TYPES,
  type OsmElement,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
  type Tags,
} from '../elements.ts';

// Field numbers are those of osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format.

const NANODEGREES_PER_DEGREE = 1e9;

interface Block {
  strings: string[];
  groups: Uint8Array[];
  /** These three are in nanodegrees. */
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

/** PostgreSQL cannot store the NUL character, and Valhalla's graph builder crashes on it. */
function readStringTableField(field: number, strings: string[], reader: PbfReader) {
  if (field === 1) strings.push(reader.readString().replaceAll('\0', ''));
}

function readBlockField(field: number, block: Block, reader: PbfReader) {
  if (field === 1) reader.readMessage(readStringTableField, block.strings);
  else if (field === 2) block.groups.push(reader.readBytes());
  else if (field === 17) block.granularity = reader.readVarint();
  else if (field === 19) block.latOffset = reader.readVarint(true);
  else if (field === 20) block.lonOffset = reader.readVarint(true);
}

/** V8 stores an object without a prototype as a hash table, which suits arbitrary keys. */
const createTags = (): Tags => Object.create(null);

function decodeTags(keys: number[], values: number[], strings: string[]) {
  if (keys.length === 0) return undefined;
  const tags = createTags();
  keys.forEach((key, index) => (tags[strings[key] ?? ''] = strings[values[index] ?? 0]));
  return tags;
}

function readDeltas(reader: PbfReader) {
  let sum = 0;
  return reader.readPackedSVarint().map((delta) => (sum += delta));
}

function createNode(block: Block, id: number, lat: number, lon: number, tags?: Tags): OsmNode {
  return {
    type: 'node',
    id,
    lat: (block.latOffset + block.granularity * lat) / NANODEGREES_PER_DEGREE,
    lon: (block.lonOffset + block.granularity * lon) / NANODEGREES_PER_DEGREE,
    tags,
  };
}

/** Reads the tags of one node from a list of alternating keys and values that ends with 0. */
function readDenseTags(reader: PbfReader, strings: string[]) {
  let tags: Tags | undefined;
  while (reader.pos < reader.length) {
    const key = reader.readVarint();
    if (key === 0) break;
    (tags ??= createTags())[strings[key] ?? ''] = strings[reader.readVarint()];
  }
  return tags;
}

function visitDenseNodes(reader: PbfReader, block: Block, visit: (node: OsmNode) => void) {
  const columns = reader.readMessage((field, bytesByField) => {
    bytesByField.set(field, reader.readBytes());
  }, new Map<number, Uint8Array>());
  const createReader = (field: number) => new PbfReader(columns.get(field) ?? new Uint8Array());
  const ids = createReader(1);
  const lats = createReader(8);
  const lons = createReader(9);
  const keysAndValues = createReader(10);
  let [id, lat, lon] = [0, 0, 0];
  while (ids.pos < ids.length) {
    id += ids.readSVarint();
    lat += lats.readSVarint();
    lon += lons.readSVarint();
    visit(createNode(block, id, lat, lon, readDenseTags(keysAndValues, block.strings)));
  }
}

function readNode(reader: PbfReader, block: Block) {
  const end = reader.readVarint() + reader.pos;
  const keys: number[] = [];
  const values: number[] = [];
  let [id, lat, lon] = [0, 0, 0];
  for (let field; (field = reader.nextField(end));) {
    if (field === 1) id = reader.readSVarint();
    else if (field === 2) reader.readPackedVarint(keys);
    else if (field === 3) reader.readPackedVarint(values);
    else if (field === 8) lat = reader.readSVarint();
    else if (field === 9) lon = reader.readSVarint();
  }
  return createNode(block, id, lat, lon, decodeTags(keys, values, block.strings));
}

function readWay(reader: PbfReader, { strings }: Block): OsmWay {
  const end = reader.readVarint() + reader.pos;
  const keys: number[] = [];
  const values: number[] = [];
  let id = 0;
  let refs: number[] = [];
  for (let field; (field = reader.nextField(end));) {
    if (field === 1) id = reader.readVarint(true);
    else if (field === 2) reader.readPackedVarint(keys);
    else if (field === 3) reader.readPackedVarint(values);
    else if (field === 8) refs = readDeltas(reader);
  }
  return { type: 'way', id, refs, tags: decodeTags(keys, values, strings) };
}

function readRelation(reader: PbfReader, { strings }: Block): OsmRelation {
  const end = reader.readVarint() + reader.pos;
  const keys: number[] = [];
  const values: number[] = [];
  const roles: number[] = [];
  const types: number[] = [];
  let id = 0;
  let refs: number[] = [];
  for (let field; (field = reader.nextField(end));) {
    if (field === 1) id = reader.readVarint(true);
    else if (field === 2) reader.readPackedVarint(keys);
    else if (field === 3) reader.readPackedVarint(values);
    else if (field === 8) reader.readPackedVarint(roles);
    else if (field === 9) refs = readDeltas(reader);
    else if (field === 10) reader.readPackedVarint(types);
  }
  const members = refs.map((ref, index) => ({
    type: ELEMENT_TYPES[types[index] ?? 0] ?? 'node',
    ref,
    role: strings[roles[index] ?? 0] ?? '',
  }));
  return { type: 'relation', id, members, tags: decodeTags(keys, values, strings) };
}

/**
 * Decodes one element at a time. An array of a block's elements would survive several garbage
 * collections, which then take longer than the decoding.
 */
export function visitElements(bytes: Uint8Array, visit: (element: OsmElement) => void) {
  const block = new PbfReader(bytes).readFields<Block>(readBlockField, {
    strings: [],
    groups: [],
    granularity: 100,
    latOffset: 0,
    lonOffset: 0,
  });
  for (const group of block.groups) {
    const reader = new PbfReader(group);
    for (let field; (field = reader.nextField());) {
      if (field === 1) visit(readNode(reader, block));
      else if (field === 2) visitDenseNodes(reader, block, visit);
      else if (field === 3) visit(readWay(reader, block));
      else if (field === 4) visit(readRelation(reader, block));
    }
  }
}

export function listElements(bytes: Uint8Array) {
  const elements: OsmElement[] = [];
  visitElements(bytes, (element) => elements.push(element));
  return elements;
}
