import { buildValueList, executeStatement, type Database } from '../../database/sql.ts';

const KEY_COLUMNS = 'audience_key, directory_name, tags_hash, is_employees_only';

/** Returns the statement that adds `sign` to a count for each row of `file_entries` for which `condition` holds. */
export function buildDirectoryCountChange(condition: string, sign: 1 | -1): string {
  return `INSERT INTO file_directory_counts (${KEY_COLUMNS}, item_count)
    SELECT * FROM (SELECT ${KEY_COLUMNS}, ${sign} * COUNT(*) AS count_change FROM file_entries
                   WHERE ${condition} GROUP BY ${KEY_COLUMNS}) AS changes
    ON DUPLICATE KEY UPDATE item_count = item_count + count_change`;
}

/** Adds the items' current rows of `file_entries` to the counts, or subtracts them. */
export async function changeDirectoryCounts(database: Database, ids: string[], sign: 1 | -1): Promise<void> {
  const isChangedEntry = `content_id IN (${buildValueList(ids)})`;
  await executeStatement(database, buildDirectoryCountChange(isChangedEntry, sign));
  if (sign === -1) {
    await executeStatement(
      database,
      `DELETE /*+ JOIN_ORDER(file_entries, counts) */ counts
       FROM file_entries JOIN file_directory_counts AS counts USING (${KEY_COLUMNS})
       WHERE ${isChangedEntry} AND item_count = 0`,
    );
  }
}
