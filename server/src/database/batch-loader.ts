import DataLoader from 'dataloader';
import type { Database } from './sql.ts';

const MAX_BATCH_SIZE = 50;

type SelectBatch<Key, Value> = (database: Database, keys: readonly Key[]) => Promise<Value[]>;

function createDataLoader<Key, Value>(database: Database, selectBatch: SelectBatch<Key, Value>) {
  let runningBatch: Promise<unknown> = Promise.resolve();
  return new DataLoader<Key, Value>(
    (keys) => {
      const values = selectBatch(database, keys);
      runningBatch = Promise.allSettled([values]);
      return values;
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (dispatchBatch) => void runningBatch.then(() => setImmediate(dispatchBatch)),
    },
  );
}

/**
 * Returns a function that loads the value of one key. The calls made while a batch runs share the next call of
 * `selectBatch`, which returns one value per key in their order. Nothing is cached: every value is read after its call.
 */
export function createBatchLoader<Key, Value>(selectBatch: SelectBatch<Key, Value>) {
  const loadersByDatabase = new WeakMap<Database, DataLoader<Key, Value>>();
  return (database: Database, key: Key): Promise<Value> => {
    const loader = loadersByDatabase.get(database) ?? createDataLoader(database, selectBatch);
    loadersByDatabase.set(database, loader);
    return loader.load(key);
  };
}
