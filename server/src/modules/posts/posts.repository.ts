import {
  buildCursorCondition,
  buildValueList,
  escapeValue,
  executeStatement,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import { LIMITS } from '../../limits.ts';
import {
  buildContentFilesColumn,
  buildStatusCondition,
  CONTENT_COLUMNS,
  SCHEDULE_COLUMNS,
  type ContentFileRows,
  type ContentRow,
  type ScheduleRow,
} from '../content/content.repository.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import type { AdminPostsQuery, PostType } from './posts.schemas.ts';

interface PostFields {
  type: PostType;
  body: string;
  linkUrl: string | null;
  linkTitle: string | null;
}

type PostChanges = Partial<PostFields & { areCommentsEnabled: boolean }>;

/** Selects the title of `posts`, or the start of its text. It needs `content_items` too. */
export const POST_LABEL = `COALESCE(content_items.title, posts.link_title, LEFT(posts.body, ${LIMITS.titleLength}))`;

export interface PostRow extends ContentRow, ScheduleRow, PostFields {
  authorId: string;
  authorName: string;
  authorPhotoFileId: string | null;
  files: ContentFileRows;
  likeCount: number;
  commentCount: number;
  areCommentsEnabled: SqlBoolean;
  isMustRead: SqlBoolean;
  isUrgent: SqlBoolean;
  revision: number;
  pinnedUntil: Date | null;
}

/** What one member has done with a post. */
export interface PostStateRow {
  isLiked: SqlBoolean;
  isConfirmed: SqlBoolean;
}

type MemberPostRow = PostRow & PostStateRow;

/** Selects what a `PostRow` adds to a `ContentRow` and a `ScheduleRow`, from `posts` and the users row `author`. */
export const POST_COLUMNS = `author.id AS authorId, author.name AS authorName, author.photo_file_id AS authorPhotoFileId,
  posts.type, posts.body, posts.files, posts.link_url AS linkUrl, posts.link_title AS linkTitle,
  posts.pinned_until AS pinnedUntil,
  posts.is_must_read AS isMustRead, posts.is_urgent AS isUrgent, posts.must_read_revision AS revision,
  posts.like_count AS likeCount, posts.comment_count AS commentCount,
  posts.are_comments_enabled AS areCommentsEnabled`;

/** Selects a `PostStateRow` for `content_items`. */
export function buildPostStateColumns(userId: string): string {
  const isOwnRow = `post_id = content_items.id AND user_id = ${escapeValue(userId)}`;
  return `EXISTS (SELECT 1 FROM likes WHERE ${isOwnRow}) AS isLiked,
    EXISTS (SELECT 1 FROM must_read_confirmations WHERE ${isOwnRow}) AS isConfirmed`;
}

function buildPostSelect(userId: string): string {
  return `SELECT ${CONTENT_COLUMNS}, ${SCHEDULE_COLUMNS}, ${POST_COLUMNS}, ${buildPostStateColumns(userId)}
    FROM content_items
    JOIN posts ON posts.id = content_items.id
    JOIN users AS author ON author.id = content_items.author_id`;
}

export function selectVisiblePosts(
  database: Database,
  userId: string,
  ids: string[],
): Promise<MemberPostRow[]> {
  return selectRows<MemberPostRow>(
    database,
    `${buildPostSelect(userId)} ${buildVisibilityJoin(userId)} WHERE content_items.id IN (${buildValueList(ids)})`,
  );
}

export function findAdminPost(
  database: Database,
  userId: string,
  id: string,
): Promise<MemberPostRow | undefined> {
  return selectRow<MemberPostRow>(database, `${buildPostSelect(userId)} WHERE content_items.id = ?`, [id]);
}

export function selectAdminPosts(
  database: Database,
  userId: string,
  query: AdminPostsQuery,
): Promise<MemberPostRow[]> {
  return selectRows<MemberPostRow>(
    database,
    `${buildPostSelect(userId)}
     WHERE content_items.kind = 'post'
       AND ${buildStatusCondition(query.status)}
       AND ${buildCursorCondition(['content_items.created_at', 'content_items.id'], 'DESC', query.cursor)}
     ORDER BY content_items.created_at DESC, content_items.id DESC LIMIT ${query.limit + 1}`,
  );
}

function getColumnValues({ type, body, linkUrl, linkTitle, areCommentsEnabled }: PostChanges) {
  return { type, body, link_url: linkUrl, link_title: linkTitle, are_comments_enabled: areCommentsEnabled };
}

export function insertPost(database: Database, id: string, fields: PostFields & PostChanges): Promise<void> {
  return insertRow(database, 'posts', { id, ...getColumnValues(fields) });
}

export function updatePostRow(database: Database, id: string, changes: PostChanges): Promise<void> {
  return updateRow(database, 'posts', id, getColumnValues(changes));
}

export const COPY_POST_FILES = `UPDATE posts JOIN content_items USING (id) SET posts.files = ${buildContentFilesColumn()}`;

/** Copies the post's rows of `content_files` and `files`, which saves the feed two lookups per picture. */
export async function copyPostFiles(database: Database, id: string): Promise<void> {
  await executeStatement(database, `${COPY_POST_FILES} WHERE id = ?`, [id]);
}

export function findPostWithoutLinkTitle(database: Database, id: string, linkUrl: string) {
  return selectRow<{ hasImage: SqlBoolean }>(
    database,
    `SELECT files IS NOT NULL AS hasImage FROM posts WHERE id = ? AND link_url = ? AND link_title IS NULL`,
    [id, linkUrl],
  );
}

interface ReactionTargetRow {
  /** The post's title, or the start of its text. */
  label: string;
  areCommentsEnabled: SqlBoolean;
}

/** The access check of a like or a comment. It also takes the lock of `lockUsers`, which saves them a round trip. */
export function lockUserAndFindVisiblePost(
  database: Database,
  userId: string,
  postId: string,
): Promise<ReactionTargetRow | undefined> {
  return selectRow<ReactionTargetRow>(
    database,
    `SELECT ${POST_LABEL} AS label, posts.are_comments_enabled AS areCommentsEnabled
     FROM content_items JOIN posts ON posts.id = content_items.id ${buildVisibilityJoin(userId)}
     WHERE content_items.id = ? FOR UPDATE OF viewer`,
    [postId],
  );
}

/**
 * Returns the new count, or undefined when the post has been deleted. Call it late in the transaction, because
 * everyone waits for the post's row, and before inserting a comment, because the reverse order deadlocks.
 */
export async function changePostCounter(
  database: Database,
  postId: string,
  column: 'like_count' | 'comment_count',
  delta: 1 | -1,
): Promise<number | undefined> {
  // LAST_INSERT_ID(value) returns the count with the update, which saves a round trip while the post's row is locked.
  const result = await executeStatement(
    database,
    `UPDATE posts SET ${column} = LAST_INSERT_ID(${column} + ?) WHERE id = ?`,
    [delta, postId],
  );
  return result.affectedRows === 1 ? result.insertId : undefined;
}
