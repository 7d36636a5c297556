import DataLoader from 'dataloader';
import type { Database } from './sql.ts';

const MAX_BATCH_SIZE = 50;

type SelectBatch<Key, Value> = (database: Database, keys: readonly Key[]) => Promise<Value[]>;

interface BatchOptions {
  /** Starts a batch only after the previous one has ended. Batches grow, which pays when their keys overlap. */
  isSequential?: boolean;
}

function createDataLoader<Key, Value>(
  database: Database,
  selectBatch: SelectBatch<Key, Value>,
  { isSequential }: BatchOptions,
) {
  let runningBatch: Promise<unknown> = Promise.resolve();
  return new DataLoader<Key, Value>(
    (keys) => {
      const values = selectBatch(database, keys);
      if (isSequential) {
        runningBatch = Promise.allSettled([values]);
      }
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
 * Returns a function that loads the value of one key. The calls of one iteration of the event loop share a call of
 * `selectBatch`, which returns one value per key in their order. Nothing is cached: every value is read after its call.
 */
export function createBatchLoader<Key, Value>(
  selectBatch: SelectBatch<Key, Value>,
  options: BatchOptions = {},
) {
  const loadersByDatabase = new WeakMap<Database, DataLoader<Key, Value>>();
  return (database: Database, key: Key): Promise<Value> => {
    const loader = loadersByDatabase.get(database) ?? createDataLoader(database, selectBatch, options);
    loadersByDatabase.set(database, loader);
    return loader.load(key);
  };
}
