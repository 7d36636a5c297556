import { describe, expect, it, onTestFinished } from 'vitest';
import { createEmptyDatabase } from '../../../test/empty-database.ts';
import { migrateDatabase } from '../../database/migrations.ts';
import { createPool } from '../../database/pool.ts';
import { insertRow, selectRows } from '../../database/sql.ts';

const PREVIOUS_VERSION = 20;

describe('the migration that adds active_dates', () => {
  it('counts each date on which a stored member signed in, used a session or saw a post', async () => {
    const url = await createEmptyDatabase();
    await migrateDatabase(url, PREVIOUS_VERSION);
    const pool = createPool(url, 2);
    onTestFinished(() => pool.end());
    const createdAt = '2027-03-01 09:00';
    await insertRow(pool, 'users', {
      id: 'sam',
      email: 'sam@example.com',
      name: 'Sam',
      role: 'admin',
      kind: 'employee',
      last_signed_in_at: createdAt,
      created_at: createdAt,
    });
    for (const [tokenHash, lastUsedAt] of Object.entries({
      first: '2027-03-01 18:00',
      second: '2027-03-04 08:00',
    })) {
      await insertRow(pool, 'sessions', {
        token_hash: tokenHash,
        user_id: 'sam',
        created_at: createdAt,
        last_used_at: lastUsedAt,
      });
    }
    await insertRow(pool, 'content_items', {
      id: 'post',
      kind: 'post',
      author_id: 'sam',
      title: '',
      status: 'draft',
      is_targeted: false,
      is_employees_only: false,
      created_at: createdAt,
      updated_at: createdAt,
    });
    await insertRow(pool, 'post_views', { post_id: 'post', user_id: 'sam', seen_at: '2027-03-03 10:00' });
    for (const date of ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04']) {
      await insertRow(pool, 'daily_totals', {
        date,
        issued_points: 0,
        spent_points: 0,
        certificate_count: 0,
      });
    }

    await migrateDatabase(url, PREVIOUS_VERSION + 1);

    const rows = await selectRows<{ memberCount: number }>(
      pool,
      'SELECT active_member_count AS memberCount FROM daily_totals ORDER BY date',
    );
    expect(rows.map((row) => row.memberCount)).toEqual([1, 0, 1, 1]);
  });
});
