import { expect, it } from 'vitest';
import { NodeStore } from '../../src/modules/osm/node-store.ts';

function createStore(ids: number[]) {
  const store = new NodeStore();
  for (const id of ids) store.add({ type: 'node', id, lat: 52.1234567, lon: 19 });
  return store;
}

it('finds nodes whose ids are more than 32 bits apart', () => {
  const ids = [5, 2 ** 32 + 5, 13_000_000_000];
  const store = createStore(ids);
  expect(ids.map((id) => store.get(id)?.id)).toEqual(ids);
});

it('finds every node of several chunks', () => {
  const ids = Array.from({ length: 140_000 }, (_, index) => 3 * index + 1);
  const store = createStore(ids);
  expect(ids.filter((id) => store.get(id)?.lat !== 52.1234567)).toEqual([]);
});

it.each([1, 15, 21])('returns undefined for the absent id %i', (id) => {
  expect(createStore([10, 20]).get(id)).toBeUndefined();
});
