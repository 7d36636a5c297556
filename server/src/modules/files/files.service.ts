import type { ActorContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import {
  presentAdminAudience,
  presentContentFiles,
  presentMemberAudience,
} from '../content/content.presenter.ts';
import {
  findFileItem,
  selectFileDirectories,
  selectFileItems,
  selectFileItemsByIds,
  type FileItemRow,
  type FileScope,
} from './files.repository.ts';
import type {
  FileDirectoriesQuery,
  FileDirectory,
  FileItem,
  FileItemsQuery,
  RecentFileItems,
} from './files.schemas.ts';

const RECENT_DOCUMENT_COUNT = 5;
const RECENT_GALLERY_COUNT = 3;

/** A member's view follows the actor's tags, also for an admin. The admin area's view holds everything. */
type FileView = 'member' | 'admin';

function getScope({ actor }: ActorContext, view: FileView): FileScope {
  return view === 'admin' ? 'all' : actor;
}

function presentFileItem(context: ActorContext, view: FileView, row: FileItemRow): FileItem {
  const media = presentContentFiles(context, row.files);
  const audience = view === 'admin' ? presentAdminAudience(row) : presentMemberAudience(context.actor, row);
  return { ...row, ...audience, media, urls: media.map(({ url }) => url) };
}

export async function listFileDirectories(
  context: ActorContext,
  view: FileView,
  query: FileDirectoriesQuery,
): Promise<Page<FileDirectory>> {
  const rows = await selectFileDirectories(context.database, getScope(context, view), query);
  return buildPage(rows, query.limit, (row) => [row.name]);
}

export async function listFileItems(
  context: ActorContext,
  view: FileView,
  query: FileItemsQuery,
): Promise<Page<FileItem>> {
  const rows = await selectFileItems(context.database, getScope(context, view), query);
  const page = buildPage(rows, query.limit, (row) => [row.uploadedAt, row.id]);
  return mapPage(page, (row) => presentFileItem(context, view, row));
}

export async function getRecentFileItems(context: ActorContext): Promise<RecentFileItems> {
  const [documents, galleries] = await Promise.all([
    listFileItems(context, 'member', { kind: 'document', cursor: undefined, limit: RECENT_DOCUMENT_COUNT }),
    listFileItems(context, 'member', { kind: 'gallery', cursor: undefined, limit: RECENT_GALLERY_COUNT }),
  ]);
  return { documents: documents.items, galleries: galleries.items };
}

export async function getFileItem(context: ActorContext, view: FileView, id: string): Promise<FileItem> {
  const row = await findFileItem(context.database, getScope(context, view), id);
  return presentFileItem(context, view, requireFound(row, 'file_item', id));
}

/** Returns those of the items that the actor may see, in no defined order. */
export async function getVisibleFileItems(context: ActorContext, ids: string[]): Promise<FileItem[]> {
  const rows = await selectFileItemsByIds(context.database, getScope(context, 'member'), ids);
  return rows.map((row) => presentFileItem(context, 'member', row));
}
