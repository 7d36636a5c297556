import {
  buildCursorCondition,
  buildValueList,
  escapeValue,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import {
  buildContentFilesColumn,
  CONTENT_COLUMNS,
  type ContentFileRows,
  type ContentRow,
} from '../content/content.repository.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import { buildPersonColumn, type PersonRow } from '../members/person.ts';
import type { AdminPostsQuery, PostType } from './posts.schemas.ts';

interface PostFields {
  type: PostType;
  body: string;
  linkUrl: string | null;
  linkTitle: string | null;
}

export interface PostRow extends ContentRow, PostFields {
  author: PersonRow;
  files: ContentFileRows;
  likeCount: number;
  commentCount: number;
  isLiked: SqlBoolean;
}

function buildPostSelect(userId: string): string {
  return `SELECT ${CONTENT_COLUMNS}, ${buildContentFilesColumn()} AS files, ${buildPersonColumn('author')} AS author,
      posts.type, posts.body, posts.link_url AS linkUrl, posts.link_title AS linkTitle,
      posts.like_count AS likeCount, posts.comment_count AS commentCount,
      EXISTS (SELECT 1 FROM likes WHERE post_id = posts.id AND user_id = ${escapeValue(userId)}) AS isLiked
    FROM content_items
    JOIN posts ON posts.id = content_items.id
    JOIN users AS author ON author.id = content_items.author_id`;
}

export function selectVisiblePosts(database: Database, userId: string, ids: string[]): Promise<PostRow[]> {
  return selectRows<PostRow>(
    database,
    `${buildPostSelect(userId)} ${buildVisibilityJoin(userId)} WHERE content_items.id IN (${buildValueList(ids)})`,
  );
}

export function findAdminPost(database: Database, userId: string, id: string): Promise<PostRow | undefined> {
  return selectRow<PostRow>(database, `${buildPostSelect(userId)} WHERE content_items.id = ?`, [id]);
}

export function selectAdminPosts(
  database: Database,
  userId: string,
  query: AdminPostsQuery,
): Promise<PostRow[]> {
  return selectRows<PostRow>(
    database,
    `${buildPostSelect(userId)}
     WHERE content_items.kind = 'post'
       AND ${query.status ? `content_items.status = ${escapeValue(query.status)}` : 'TRUE'}
       AND ${buildCursorCondition(['content_items.created_at', 'content_items.id'], 'DESC', query.cursor)}
     ORDER BY content_items.created_at DESC, content_items.id DESC LIMIT ${query.limit + 1}`,
  );
}

function getColumnValues({ type, body, linkUrl, linkTitle }: Partial<PostFields>) {
  return { type, body, link_url: linkUrl, link_title: linkTitle };
}

export function insertPost(database: Database, id: string, fields: PostFields): Promise<void> {
  return insertRow(database, 'posts', { id, ...getColumnValues(fields) });
}

export function updatePostRow(database: Database, id: string, changes: Partial<PostFields>): Promise<void> {
  return updateRow(database, 'posts', id, getColumnValues(changes));
}
