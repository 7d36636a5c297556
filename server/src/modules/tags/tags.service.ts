import type { Context } from '../../context.ts';
import { isMysqlError } from '../../database/errors.ts';
import { ConflictError, InvalidInputError, requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type NamePageQuery, type Page } from '../../http/pagination.ts';
import { createId } from '../../lib/ids.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import {
  deleteTagRow,
  findAdminTag,
  insertTag,
  lockExistingTagIds,
  selectAdminTags,
  updateTagRow,
  type AdminTagRow,
} from './tags.repository.ts';
import type { AdminTag, CreateTagInput, UpdateTagInput } from './tags.schemas.ts';

function presentAdminTag(row: AdminTagRow): AdminTag {
  return { ...row, isUsedByContent: Boolean(row.isUsedByContent) };
}

function convertConstraintError(error: unknown, id: string): never {
  if (isMysqlError(error, 'ER_DUP_ENTRY')) {
    throw new ConflictError({
      code: 'tag_exists',
      userMessage: 'This tag already exists',
      logMessage: `tag ${id} has the name and dimension of another tag`,
    });
  }
  // Content without its only tag would reach everyone, so the foreign key of content_tags refuses the deletion.
  if (isMysqlError(error, 'ER_ROW_IS_REFERENCED_2')) {
    throw new ConflictError({
      code: 'tag_in_use',
      userMessage: 'Content still uses this tag',
      logMessage: `tag ${id} is referenced by content_tags`,
    });
  }
  throw error;
}

export async function listTags({ database }: Context, query: NamePageQuery): Promise<Page<AdminTag>> {
  const rows = await selectAdminTags(database, query);
  return mapPage(
    buildPage(rows, query.limit, (row) => [row.name, row.id]),
    presentAdminTag,
  );
}

export async function getTag({ database }: Context, id: string): Promise<AdminTag> {
  return presentAdminTag(requireFound(await findAdminTag(database, id), 'tag', id));
}

export async function createTag(context: Context, input: CreateTagInput): Promise<AdminTag> {
  const id = createId();
  await insertTag(context.database, { id, ...input }).catch((error) => convertConstraintError(error, id));
  await recordAuditEvent(context, { action: 'tag_created', tagName: input.name });
  return getTag(context, id);
}

export async function updateTag(context: Context, id: string, input: UpdateTagInput): Promise<AdminTag> {
  const { name: previousTagName } = await getTag(context, id);
  await updateTagRow(context.database, id, input).catch((error) => convertConstraintError(error, id));
  const tag = await getTag(context, id);
  await recordAuditEvent(context, { action: 'tag_updated', previousTagName, tagName: tag.name });
  return tag;
}

export async function deleteTag(context: Context, id: string): Promise<void> {
  const { name } = await getTag(context, id);
  await deleteTagRow(context.database, id).catch((error) => convertConstraintError(error, id));
  await recordAuditEvent(context, { action: 'tag_deleted', tagName: name });
}

export async function assertTagsExist({ database }: Context, tagIds: string[]): Promise<void> {
  const existingIds = await lockExistingTagIds(database, tagIds);
  const missingId = tagIds.find((id) => !existingIds.includes(id));
  if (missingId) {
    throw new InvalidInputError({ tagIds: `tag ${missingId} does not exist` }, 'unknown_tag');
  }
}
