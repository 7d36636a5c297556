import fc from 'fast-check';
import { expect, it } from 'vitest';
import { selectRows } from '../src/database/sql.ts';
import { DAY_MS, MINUTE_MS } from '../src/lib/time.ts';
import { selectPointRules } from '../src/modules/points/points.repository.ts';
import type { PointRule } from '../src/modules/points/points.schemas.ts';
import { createFixture, roundArbitrary, sendRound, type Fixture, type Round } from './ledger/operations.ts';
import { findLedgerViolations } from './ledger/violations.ts';
import { clock, dependencies, resetTestServer } from './test-server.ts';

const { pool } = dependencies;

/** Not part of `verify-ledger`, because ids give the order of entries only within one process. */
async function expectNoOverdraft(): Promise<void> {
  const entries = await selectRows(
    pool,
    `SELECT id FROM (
       SELECT id, reason, SUM(amount) OVER (PARTITION BY user_id ORDER BY id) AS balance FROM point_entries
     ) AS entries WHERE reason = 'redemption' AND balance < 0`,
  );
  expect(entries, 'a redemption does not overdraw the balance').toEqual([]);
}

async function expectConservedStock({ suppliesByItemId, redemptionIds }: Fixture): Promise<void> {
  const items = await selectRows<{ id: string; unitCount: number }>(
    pool,
    `SELECT id, stock + (SELECT COUNT(*) FROM redemptions WHERE item_id = store_items.id AND status <> 'rejected')
       AS unitCount
     FROM store_items`,
  );
  expect(new Map(items.map((item) => [item.id, item.unitCount])), 'stock is conserved').toEqual(
    suppliesByItemId,
  );
  expect(await selectRows(pool, 'SELECT id FROM redemptions'), 'a retry redeems once').toHaveLength(
    redemptionIds.length,
  );
}

/** A member who earned in this round is within the highest cap that applied at some moment of it. */
async function expectRespectedCaps(rulesOfRound: PointRule[]): Promise<void> {
  const counts = await selectRows<{ reason: string; awardCount: number }>(
    pool,
    `SELECT reason, COUNT(*) AS awardCount FROM point_entries JOIN point_rules USING (reason)
     WHERE NOT is_reversal GROUP BY user_id, reason, local_date HAVING MAX(created_at) = ?`,
    [clock.now()],
  );
  for (const { reason, awardCount } of counts) {
    const caps = rulesOfRound
      .filter((rule) => rule.reason === reason)
      .map((rule) => rule.dailyCap ?? Infinity);
    expect(awardCount, `the daily cap of ${reason} holds`).toBeLessThanOrEqual(Math.max(...caps));
  }
}

async function runRounds(rounds: Round[]): Promise<void> {
  const fixture = await createFixture();
  for (const round of rounds) {
    clock.advanceTime(round.isNewDay ? DAY_MS : MINUTE_MS);
    const initialRules = await selectPointRules(pool);

    const responses = await sendRound(fixture, round);

    const failures = responses.filter(({ ok, status }) => !ok && status !== 404 && status !== 409);
    expect(failures.map(({ request, text }) => `${request.method} ${request.url}: ${text}`)).toEqual([]);
    expect(await findLedgerViolations(pool)).toEqual([]);
    await expectNoOverdraft();
    await expectConservedStock(fixture);
    await expectRespectedCaps([...initialRules, ...round.ruleChanges]);
  }
}

it('keeps balances, counters, stock and caps consistent under random concurrent operations', async () => {
  const property = fc.asyncProperty(fc.array(roundArbitrary, { minLength: 3, maxLength: 3 }), runRounds);

  // A race does not recur reliably, so shrinking a failure would only take time.
  await fc.assert(property.beforeEach(resetTestServer), { seed: 20270310, numRuns: 15, endOnFailure: true });
});
