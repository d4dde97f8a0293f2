import { PbfWriter } from 'pbf';
import {
  ELEMENT_TYPES,
  type OsmElement,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
  type Tags,
  UNITS_PER_DEGREE,
} from '../elements.ts';

// Field numbers are those of osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format.

class StringTable {
  readonly indexes = new Map([['', 0]]);

  getIndex(text: string) {
    let index = this.indexes.get(text);
    if (index === undefined) this.indexes.set(text, (index = this.indexes.size));
    return index;
  }
}

const encodeDeltas = (values: number[]) =>
  values.map((value, index) => value - (values[index - 1] ?? 0));

const encodeDegrees = (values: number[]) =>
  encodeDeltas(values.map((degrees) => Math.round(degrees * UNITS_PER_DEGREE)));

function encodeTags(tags: Tags | undefined, strings: StringTable) {
  const encodedTags = [];
  for (const key in tags) {
    const value = tags[key];
    if (key && value) {
      encodedTags.push({ key: strings.getIndex(key), value: strings.getIndex(value) });
    }
  }
  return encodedTags;
}

function writeNodes(nodes: OsmNode[], strings: StringTable, writer: PbfWriter) {
  const keysAndValues: number[] = [];
  for (const node of nodes) {
    for (const { key, value } of encodeTags(node.tags, strings)) keysAndValues.push(key, value);
    keysAndValues.push(0);
  }
  writer.writePackedSVarint(1, encodeDeltas(nodes.map((node) => node.id)));
  writer.writePackedSVarint(8, encodeDegrees(nodes.map((node) => node.lat)));
  writer.writePackedSVarint(9, encodeDegrees(nodes.map((node) => node.lon)));
  writer.writePackedVarint(10, keysAndValues);
}

function writeWayOrRelation(
  element: OsmWay | OsmRelation,
  strings: StringTable,
  writer: PbfWriter,
) {
  const tags = encodeTags(element.tags, strings);
  const keys = tags.map((tag) => tag.key);
  const values = tags.map((tag) => tag.value);
  writer.writeVarintField(1, element.id);
  writer.writePackedVarint(2, keys);
  writer.writePackedVarint(3, values);
  if (element.type === 'way') {
    writer.writePackedSVarint(8, encodeDeltas(element.refs));
    return;
  }
  const roles = element.members.map((member) => strings.getIndex(member.role));
  const types = element.members.map((member) => ELEMENT_TYPES.indexOf(member.type));
  writer.writePackedVarint(8, roles);
  writer.writePackedSVarint(9, encodeDeltas(element.members.map((member) => member.ref)));
  writer.writePackedVarint(10, types);
}

function writeGroup(elements: OsmElement[], strings: StringTable, writer: PbfWriter) {
  const nodes = elements.filter((element) => element.type === 'node');
  if (nodes.length > 0) writer.writeMessage(2, () => writeNodes(nodes, strings, writer), nodes);
  for (const element of elements) {
    if (element.type === 'node') continue;
    const field = element.type === 'way' ? 3 : 4;
    writer.writeMessage(field, () => writeWayOrRelation(element, strings, writer), element);
  }
}

/** `elements` must be of one type. */
export function encodeDataBlock(elements: OsmElement[]) {
  const strings = new StringTable();
  const group = new PbfWriter();
  writeGroup(elements, strings, group);
  const stringTable = new PbfWriter();
  for (const text of strings.indexes.keys()) stringTable.writeStringField(1, text);

  const block = new PbfWriter();
  block.writeBytesField(1, stringTable.finish());
  block.writeBytesField(2, group.finish());
  return block.finish();
}

export function encodeHeaderBlock() {
  const block = new PbfWriter();
  block.writeStringField(4, 'OsmSchema-V0.6');
  block.writeStringField(4, 'DenseNodes');
  return block.finish();
}
