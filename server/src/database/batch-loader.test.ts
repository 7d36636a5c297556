import { describe, expect, it, vi } from 'vitest';
import { dependencies } from '../../test/test-server.ts';
import { createBatchLoader } from './batch-loader.ts';

interface Batch {
  keys: readonly string[];
  resolve: (values: string[]) => void;
  reject: (error: Error) => void;
}

/** Returns a loader whose first batch, of the key `first`, is running. The test settles each batch. */
async function startFirstBatch() {
  const batches: Batch[] = [];
  const loadFromDatabase = createBatchLoader<string, string>(
    (_database, keys) => new Promise((resolve, reject) => batches.push({ keys, resolve, reject })),
    { isSequential: true },
  );
  const loadValue = (key: string) => loadFromDatabase(dependencies.pool, key);
  const getBatch = (index: number) => vi.waitUntil(() => batches[index], { interval: 1 });
  const firstValue = loadValue('first');
  return { loadValue, getBatch, firstValue, firstBatch: await getBatch(0) };
}

describe('a sequential batch loader', () => {
  it('collects the calls made during a batch into the next batch', async () => {
    const { loadValue, getBatch, firstBatch } = await startFirstBatch();
    void loadValue('second');
    await new Promise(setImmediate);
    await new Promise(setImmediate);
    void loadValue('third');

    firstBatch.resolve(['1']);

    expect((await getBatch(1)).keys).toEqual(['second', 'third']);
  });

  it('reads a key again although the running batch holds it', async () => {
    const { loadValue, getBatch, firstBatch } = await startFirstBatch();
    const value = loadValue('first');

    firstBatch.resolve(['old']);
    (await getBatch(1)).resolve(['new']);

    expect(await value).toBe('new');
  });

  it('runs the next batch after a failed one', async () => {
    const { loadValue, getBatch, firstValue, firstBatch } = await startFirstBatch();
    const values = Promise.allSettled([firstValue, loadValue('second')]);

    firstBatch.reject(new Error('connection lost'));
    (await getBatch(1)).resolve(['2']);

    expect(await values).toMatchObject([{ status: 'rejected' }, { value: '2' }]);
  });
});
