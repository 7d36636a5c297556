import {
  buildContainsPattern,
  buildCursorCondition,
  escapeValue,
  executeStatement,
  insertRow,
  selectRow,
  selectRows,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { InstantPageQuery } from '../../http/pagination.ts';
import { buildContentFilesColumn, type ContentFileRows } from '../content/content.repository.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import type { SearchKind } from './search.schemas.ts';

/** The searchable texts of an item. */
export interface SearchSourceRow {
  id: string;
  kind: SearchKind;
  publishedAt: Date;
  title: string | null;
  /** The item's own texts, without its title. */
  body: string;
  /** A poll's options or a course's lesson titles. */
  labels: string[] | null;
}

export interface SearchResultRow extends SearchSourceRow {
  authorName: string | null;
  startsAt: Date | null;
  date: string | null;
  isYearly: SqlBoolean | null;
  files: ContentFileRows;
}

const SOURCE_COLUMNS = `content_items.id, content_items.kind, content_items.published_at AS publishedAt,
  content_items.title,
  CONCAT_WS(' · ', NULLIF(posts.body, ''), posts.link_title, NULLIF(courses.description, ''), events.location,
    events.description, IF(file_items.kind = 'document', file_items.file_name, NULL)) AS body,
  COALESCE(
    (SELECT JSON_ARRAYAGG(label) FROM poll_options WHERE poll_id = content_items.id),
    (SELECT JSON_ARRAYAGG(lessons.title) FROM course_steps JOIN lessons ON lessons.id = course_steps.id
     WHERE course_steps.course_id = content_items.id)) AS labels`;

const SOURCE_JOINS = `LEFT JOIN posts ON posts.id = content_items.id
  LEFT JOIN courses ON courses.id = content_items.id
  LEFT JOIN events ON events.id = content_items.id
  LEFT JOIN file_items ON file_items.id = content_items.id`;

/** Finds nothing for a raffle, or for an item that has never been published. */
export function findSearchSource(database: Database, id: string): Promise<SearchSourceRow | undefined> {
  return selectRow<SearchSourceRow>(
    database,
    `SELECT ${SOURCE_COLUMNS} FROM content_items ${SOURCE_JOINS}
     WHERE content_items.id = ? AND content_items.kind <> 'raffle' AND content_items.published_at IS NOT NULL`,
    [id],
  );
}

export async function replaceSearchEntry(
  database: Database,
  { id, kind, publishedAt }: SearchSourceRow,
  foldedText: string,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM search_entries WHERE content_id = ?', [id]);
  await insertRow(database, 'search_entries', {
    kind,
    published_at: publishedAt,
    content_id: id,
    folded_text: foldedText,
  });
}

interface SearchCriteria extends InstantPageQuery {
  kinds: SearchKind[];
  terms: string[];
}

// Only a long entry costs a lookup of its row.
const ENTRY_TEXT = `COALESCE(entries.short_text,
  (SELECT folded_text FROM search_entries WHERE content_id = entries.content_id))`;

function buildMatchSelect(
  userId: string,
  kind: SearchKind,
  { terms, cursor, limit }: SearchCriteria,
): string {
  const termConditions = terms.map((term) => `${ENTRY_TEXT} LIKE ${escapeValue(buildContainsPattern(term))}`);
  // STRAIGHT_JOIN reads the entries in key order, so only matches are checked for visibility.
  return `(SELECT entries.content_id FROM search_entries AS entries FORCE INDEX (search_entries_short_text)
    STRAIGHT_JOIN content_items ON content_items.id = entries.content_id ${buildVisibilityJoin(userId)}
    WHERE entries.kind = ${escapeValue(kind)} AND ${termConditions.join(' AND ') || 'FALSE'}
      AND ${buildCursorCondition(['entries.published_at', 'entries.content_id'], 'DESC', cursor)}
    ORDER BY entries.published_at DESC, entries.content_id DESC LIMIT ${limit + 1})`;
}

/** Returns up to `limit + 1` visible matches of each kind, newest first. */
export function selectSearchResults(
  database: Database,
  userId: string,
  criteria: SearchCriteria,
): Promise<SearchResultRow[]> {
  const matchSelects = criteria.kinds.map((kind) => buildMatchSelect(userId, kind, criteria));
  // The statement has no placeholders, because a term may contain a question mark.
  return selectRows<SearchResultRow>(
    database,
    `SELECT ${SOURCE_COLUMNS}, authors.name AS authorName, events.starts_at AS startsAt, events.date,
       events.is_yearly AS isYearly, ${buildContentFilesColumn(1)} AS files
     FROM (${matchSelects.join(' UNION ALL ')}) AS matches
     STRAIGHT_JOIN content_items ON content_items.id = matches.content_id ${SOURCE_JOINS}
     LEFT JOIN users AS authors ON authors.id = content_items.author_id AND content_items.kind = 'post'
     ORDER BY content_items.published_at DESC, content_items.id DESC`,
  );
}
