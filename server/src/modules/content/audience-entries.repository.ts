import type { Actor } from '../../context.ts';
import { buildValueList, escapeValue, executeStatement, type Database } from '../../database/sql.ts';
import { changeDirectoryCounts } from '../files/directory-counts.repository.ts';
import type { ContentKind } from './content.schemas.ts';
import { buildAudienceCondition } from './visibility.repository.ts';

export const EVERYONE_AUDIENCE_KEY = 'everyone';

interface EntryTable {
  name: string;
  /** The table of the kind's own fields. */
  sourceTable: string;
  sourceCondition?: string;
  /** The SQL expression of each column besides `audience_key`, `content_id` and `is_employees_only`. */
  expressionsByColumn: Record<string, string>;
}

/**
 * The indexes of published content by audience. An item has one entry per tag, or one for everyone, so a member's list
 * reads no row of content that is hidden by its tags.
 */
export const ENTRY_TABLES = {
  post: { name: 'feed_entries', sourceTable: 'posts', expressionsByColumn: { published_at: 'published_at' } },
  poll: { name: 'feed_entries', sourceTable: 'polls', expressionsByColumn: { published_at: 'published_at' } },
  course: {
    name: 'course_entries',
    sourceTable: 'courses',
    expressionsByColumn: { published_at: 'published_at', due_day_count: 'due_day_count' },
  },
  event: {
    name: 'event_entries',
    sourceTable: 'events',
    sourceCondition: "events.kind = 'event'",
    expressionsByColumn: {
      starts_at: 'starts_at',
      last_at: 'last_at',
      is_multi_day: 'last_at > starts_at + INTERVAL 1 DAY',
    },
  },
  file_item: {
    name: 'file_entries',
    sourceTable: 'file_items',
    expressionsByColumn: {
      kind: 'file_items.kind',
      directory_name: 'directory_name',
      uploaded_at: 'uploaded_at',
      tags_hash: `(SELECT UNHEX(SHA2(COALESCE(JSON_ARRAYAGG(tag_id), ''), 256))
        FROM content_tags WHERE content_id = file_items.id)`,
    },
  },
} satisfies Partial<Record<ContentKind, EntryTable>>;

function hasEntryTable(kind: ContentKind): kind is keyof typeof ENTRY_TABLES {
  return kind in ENTRY_TABLES;
}

/** Returns the statement that inserts the entries of the published items for which `condition` holds. */
export function buildEntryInsert(table: EntryTable, condition: string): string {
  const { name, sourceTable, sourceCondition = 'TRUE', expressionsByColumn } = table;
  return `INSERT INTO ${name} (audience_key, content_id, is_employees_only, ${Object.keys(expressionsByColumn).join()})
    SELECT COALESCE(tag_id, '${EVERYONE_AUDIENCE_KEY}'), id, is_employees_only, ${Object.values(expressionsByColumn).join()}
    FROM ${sourceTable} JOIN content_items USING (id) LEFT JOIN content_tags ON content_id = id
    WHERE status = 'published' AND ${sourceCondition} AND ${condition}`;
}

/** The caller holds the items' locks. */
export async function deleteAudienceEntries(
  database: Database,
  kind: ContentKind,
  ids: string[],
): Promise<void> {
  if (!hasEntryTable(kind)) {
    return;
  }
  if (kind === 'file_item') {
    await changeDirectoryCounts(database, ids, -1);
  }
  await executeStatement(
    database,
    `DELETE FROM ${ENTRY_TABLES[kind].name} WHERE content_id IN (${buildValueList(ids)})`,
  );
}

/** Derives the items' entries from their current rows. The caller holds the items' locks. */
export async function rebuildAudienceEntries(
  database: Database,
  kind: ContentKind,
  ids: string[],
): Promise<void> {
  if (!hasEntryTable(kind)) {
    return;
  }
  await deleteAudienceEntries(database, kind, ids);
  await executeStatement(database, buildEntryInsert(ENTRY_TABLES[kind], `id IN (${buildValueList(ids)})`));
  if (kind === 'file_item') {
    await changeDirectoryCounts(database, ids, 1);
  }
}

export function getAudienceKeys(actor: Actor): string[] {
  return [EVERYONE_AUDIENCE_KEY, ...actor.tagIds];
}

const IS_ENTRY_VISIBLE = buildAudienceCondition({
  isEmployeesOnly: 'entries.is_employees_only',
  isTargeted: `(entries.audience_key <> '${EVERYONE_AUDIENCE_KEY}')`,
  tagIds: 'entries.audience_key',
});

/**
 * Returns the tables of a statement on the rows of `table`, aliased as `entries`, that `actor` may see. An item has one
 * such row for each of its tags that the actor holds.
 */
export function buildVisibleEntryTables(table: string, actor: Actor): string {
  return `${table} AS entries JOIN users AS viewer ON viewer.id = ${escapeValue(actor.id)}
    AND entries.audience_key IN (${buildValueList(getAudienceKeys(actor))}) AND ${IS_ENTRY_VISIBLE}`;
}
