import { z } from 'zod';
import { databaseUrlSchema, parseEnvironment } from '../config.ts';
import { assertDatabaseMigrated } from '../database/migrations.ts';
import { createPool } from '../database/pool.ts';
import { checkLedgerInvariants } from '../modules/points/ledger-invariants.repository.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const { DATABASE_URL } = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), process.env);
  await assertDatabaseMigrated(DATABASE_URL);

  const pool = createPool(DATABASE_URL);
  const results = await checkLedgerInvariants(pool);
  await pool.end();

  for (const { invariant, violatingIds } of results) {
    console.log(
      violatingIds.length === 0 ? `ok    ${invariant}` : `FAIL  ${invariant}: ${violatingIds.join(' ')}`,
    );
  }
  const failureCount = results.filter(({ violatingIds }) => violatingIds.length > 0).length;
  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${results.length} invariants are violated`);
  }
});
