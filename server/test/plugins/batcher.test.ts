import { expect, it } from 'vitest';
import { createBatcher } from '../../src/lib/batcher.ts';

it('puts the items that arrive during a batch into the next one', async () => {
  const batches: (readonly number[])[] = [];
  const laterResults: Promise<number>[] = [];
  const double = createBatcher(0, async (items: readonly number[]): Promise<number[]> => {
    if (batches.push(items) === 1) laterResults.push(double(2), double(3));
    return items.map((item) => item * 2);
  });

  await double(1);

  expect(await Promise.all(laterResults)).toEqual([4, 6]);
  expect(batches).toEqual([[1], [2, 3]]);
});

it('processes later items while a batch hangs', async () => {
  let laterResult: Promise<string> | undefined;
  const echo = createBatcher(0, (items: readonly string[]): Promise<readonly string[]> => {
    if (!items.includes('hang')) return Promise.resolve(items);
    laterResult = echo('later');
    return new Promise(() => undefined);
  });

  void echo('hang');

  await expect.poll(() => laterResult, { timeout: 5000 }).toBe('later');
});
