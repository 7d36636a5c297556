import type { Context } from '../context.ts';
import { isMysqlError } from './errors.ts';
import type { Database } from './sql.ts';

const MAX_ATTEMPT_COUNT = 4;

const finalStepsByConnection = new WeakMap<Database, (() => Promise<void>)[]>();

/** Runs `step` inside the context's transaction, after all its other statements. */
export function runBeforeCommit({ database }: Context, step: () => Promise<void>): void {
  const finalSteps = finalStepsByConnection.get(database);
  if (!finalSteps) {
    throw new Error('runBeforeCommit was called with a context that is not in a transaction');
  }
  finalSteps.push(step);
}

/**
 * Runs `operation` with a context whose `database` is one transaction. After a deadlock `operation` runs again, so it
 * must have no effect outside the database. Transactions do not nest.
 */
export async function runTransaction<Scope extends Context, Result>(
  context: Scope,
  operation: (transactionContext: Scope) => Promise<Result>,
): Promise<Result> {
  if (context.database !== context.pool) {
    throw new Error('runTransaction was called with a context that is already in a transaction');
  }
  for (let attemptCount = 1; ; attemptCount += 1) {
    const connection = await context.pool.getConnection();
    const finalSteps: (() => Promise<void>)[] = [];
    finalStepsByConnection.set(connection, finalSteps);
    try {
      await connection.beginTransaction();
      const result = await operation({ ...context, database: connection });
      for (const step of finalSteps) {
        await step();
      }
      await connection.commit();
      return result;
    } catch (error) {
      // A connection that cannot roll back must not return to the pool with its transaction open.
      await connection.rollback().catch(() => connection.destroy());
      if (!isMysqlError(error, 'ER_LOCK_DEADLOCK') || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    } finally {
      connection.release();
    }
  }
}
