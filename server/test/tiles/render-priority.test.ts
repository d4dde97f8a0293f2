import { constants, getPriority, setPriority } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { RenderPool } from '../../src/modules/tiles/rendering/render-pool.ts';

// This test has a file of its own, because a process cannot restore its priority.
test('a render process does not get a higher priority than its parent', async () => {
  const niceValue = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL + 1);
  setPriority(niceValue);
  const pool = new RenderPool('postgres://database.invalid/unused');
  onTestFinished(() => pool.stop());

  await pool.render({
    style: { layers: [] },
    metatile: { z: 0, x: 0, y: 0, side: 1 },
    scale: 1,
    format: 'png8',
  });

  expect(pool.processIds.map((processId) => getPriority(processId))).toEqual([niceValue]);
});
