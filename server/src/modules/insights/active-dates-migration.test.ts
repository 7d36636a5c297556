import { describe, expect, it } from 'vitest';
import { migrateStoredRows } from '../../../test/migration.ts';

const CREATED_AT = "'2027-03-01 09:00'";

const INSERT_SQL = `
  INSERT INTO users (id, email, name, role, kind, last_signed_in_at, created_at)
  VALUES ('sam', 'sam@example.com', 'Sam', 'admin', 'employee', ${CREATED_AT}, ${CREATED_AT});
  INSERT INTO sessions (token_hash, user_id, created_at, last_used_at)
  VALUES ('first', 'sam', ${CREATED_AT}, '2027-03-01 18:00'), ('second', 'sam', ${CREATED_AT}, '2027-03-04 08:00');
  INSERT INTO content_items (id, kind, author_id, status, is_targeted, is_employees_only, created_at, updated_at)
  VALUES ('post', 'post', 'sam', 'draft', FALSE, FALSE, ${CREATED_AT}, ${CREATED_AT});
  INSERT INTO post_views (post_id, user_id, seen_at) VALUES ('post', 'sam', '2027-03-03 10:00');
  INSERT INTO daily_totals (date, issued_points, spent_points, certificate_count)
  VALUES ('2027-03-01', 0, 0, 0), ('2027-03-02', 0, 0, 0), ('2027-03-03', 0, 0, 0), ('2027-03-04', 0, 0, 0)`;

describe('the migration that adds active_dates', () => {
  it('counts each date on which a stored member signed in, used a session or saw a post', async () => {
    const selectValues = await migrateStoredRows(21, INSERT_SQL);

    expect(
      await selectValues('SELECT DAY(date), active_member_count FROM daily_totals ORDER BY date'),
    ).toEqual([
      [1, 1],
      [2, 0],
      [3, 1],
      [4, 1],
    ]);
  });
});
