import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { CpuBudgetQueue } from '../../src/modules/alarms/cpu-budget-queue.ts';

const TASK_DURATION_MS = 10;
let startedTasks: string[];
let queue: CpuBudgetQueue<string>;

beforeEach(() => {
  vi.useFakeTimers();
  startedTasks = [];
  queue = new CpuBudgetQueue(0.5, (task) => {
    startedTasks.push(task);
    return new Promise((resolve) => setTimeout(resolve, task === 'slow' ? 2000 : TASK_DURATION_MS));
  });
});

afterEach(() => vi.useRealTimers());

it('works for half of the time, however many responders wait', async () => {
  for (let index = 0; index < 5000; index++) queue.add(`responder ${index}`, 'position');
  await vi.advanceTimersByTimeAsync(999);
  expect(startedTasks.length * TASK_DURATION_MS).toBe(500);
});

it('keeps the budget after a slow route', async () => {
  queue.add('anna', 'slow');
  queue.add('piotr', 'position');
  await vi.advanceTimersByTimeAsync(3999);
  expect(startedTasks).toEqual(['slow']);
});

it("skips to a responder's latest position", async () => {
  for (const position of ['first', 'second', 'third']) queue.add('anna', position);
  await vi.runAllTimersAsync();
  expect(startedTasks).toEqual(['third']);
});

it('serves a waiting responder before it serves another one again', async () => {
  queue.add('anna', 'anna 1');
  queue.add('piotr', 'piotr 1');
  await vi.advanceTimersByTimeAsync(1);
  queue.add('anna', 'anna 2');
  queue.add('piotr', 'piotr 2');
  await vi.runAllTimersAsync();
  expect(startedTasks).toEqual(['anna 1', 'piotr 2', 'anna 2']);
});

it('stops without waiting for the end of a pause', async () => {
  queue.add('anna', 'slow');
  queue.add('piotr', 'position');
  await vi.advanceTimersByTimeAsync(2001);
  await queue.stop();
  expect(startedTasks).toEqual(['slow']);
});
