import { PbfWriter } from 'pbf';
import { expect, it } from 'vitest';
import type { OsmElement } from '../../src/modules/osm/elements.ts';
import { listElements } from '../../src/modules/osm/pbf/decode-block.ts';
import { encodeDataBlock } from '../../src/modules/osm/pbf/encode-block.ts';

const LARGE_ID = 13_000_000_000;

const ELEMENTS: Record<string, OsmElement[]> = {
  nodes: [
    { type: 'node', id: 1, lat: 52.1234567, lon: -0.5 },
    { type: 'node', id: LARGE_ID, lat: 49, lon: 19.7654321, tags: { name: 'Trębaczew' } },
  ],
  ways: [{ type: 'way', id: 7, refs: [LARGE_ID, 1, LARGE_ID], tags: { highway: 'track' } }],
  relations: [{ type: 'relation', id: 3, members: [{ type: 'way', ref: 7, role: 'outer' }] }],
};

it.each(Object.keys(ELEMENTS))('decodes the %s that were encoded', (name) => {
  expect(listElements(encodeDataBlock(ELEMENTS[name]))).toEqual(ELEMENTS[name]);
});

it("applies the block's granularity and offset to a node that is not dense", () => {
  const node = new PbfWriter();
  node.writeSVarintField(1, 5);
  node.writeSVarintField(8, 500_000);
  node.writeSVarintField(9, 19_000_000);
  const group = new PbfWriter();
  group.writeBytesField(1, node.finish());
  const block = new PbfWriter();
  block.writeBytesField(2, group.finish());
  block.writeVarintField(17, 1000);
  block.writeVarintField(19, 52e9);

  expect(listElements(block.finish())).toEqual([{ type: 'node', id: 5, lat: 52.5, lon: 19 }]);
});
