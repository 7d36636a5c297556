import type { Database } from '../../src/database/sql.ts';
import { checkLedgerInvariants } from '../../src/modules/points/ledger-invariants.repository.ts';

/** Returns what `npm run verify-ledger` would report as failed. */
export async function findLedgerViolations(database: Database) {
  const results = await checkLedgerInvariants(database);
  return results.filter(({ violatingIds }) => violatingIds.length > 0);
}
