import { assert, vi } from 'vitest';
import { createContext, type Context } from '../src/context.ts';
import { selectRequiredRow } from '../src/database/sql.ts';
import { runTransaction } from '../src/database/transaction.ts';
import { SECOND_MS } from '../src/lib/time.ts';
import { dependencies } from './test-server.ts';

// Shorter than innodb_lock_wait_timeout.
const WAIT_TIMEOUT_MS = 8 * SECOND_MS;

interface Steps {
  takeLocks: (scope: Context) => Promise<unknown>;
  sendRequest: () => Promise<unknown>;
  /** A `LIKE` pattern of the request's statement that waits for the locks. */
  blockedSqlPattern: string;
  finishTransaction?: (scope: Context) => Promise<unknown>;
}

function waitForStatement(sqlPattern: string): Promise<unknown> {
  const sql = 'SELECT 1 FROM information_schema.processlist WHERE db = DATABASE() AND info LIKE ?';
  return vi.waitFor(() => selectRequiredRow(dependencies.pool, sql, [sqlPattern]), WAIT_TIMEOUT_MS);
}

/** Keeps a transaction open until a request waits for its locks. Resolves once both have ended. */
export async function runWithBlockedRequest(steps: Steps): Promise<void> {
  const pendingRequests: Promise<unknown>[] = [];
  await runTransaction(createContext(dependencies), async (scope) => {
    assert.isEmpty(pendingRequests, 'the transaction was retried after a deadlock');
    await steps.takeLocks(scope);
    // A supertest request is sent only when it is resolved.
    pendingRequests.push(Promise.resolve(steps.sendRequest()));
    await waitForStatement(steps.blockedSqlPattern);
    await steps.finishTransaction?.(scope);
  });
  await Promise.all(pendingRequests);
}
