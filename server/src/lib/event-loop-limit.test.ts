import { setImmediate as waitForNextIteration } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createEventLoopLimit } from './event-loop-limit.ts';

it('releases no more than maxCountPerIteration callers in each iteration, in order', async () => {
  const waitForIteration = createEventLoopLimit(2);
  const releasedIndexes: number[] = [];
  for (const index of [0, 1, 2, 3, 4]) {
    void waitForIteration().then(() => releasedIndexes.push(index));
  }

  const indexesByIteration = [];
  for (let iterationCount = 0; iterationCount < 3; iterationCount += 1) {
    await waitForNextIteration();
    indexesByIteration.push(releasedIndexes.splice(0));
  }

  expect(indexesByIteration).toEqual([[0, 1], [2, 3], [4]]);
});

it('releases a caller that arrives after the queue was empty', async () => {
  const waitForIteration = createEventLoopLimit(2);
  await waitForIteration();

  await expect(waitForIteration()).resolves.toBeUndefined();
});
