import type { ActorContext, Context } from '../../context.ts';
import { ConflictError, requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type NamePageQuery, type Page } from '../../http/pagination.ts';
import { createId } from '../../lib/ids.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { recordStoreItemChanges } from '../audit/changes.service.ts';
import { presentMedia } from '../media/media.presenter.ts';
import { requireAttachableFiles } from '../media/media.service.ts';
import {
  deleteStoreItemRow,
  findAdminStoreItem,
  findVisibleStoreItem,
  insertStoreItem,
  lockStoreItem,
  selectAdminStoreItems,
  selectVisibleStoreItems,
  updateStoreItemRow,
  type AdminStoreItemRow,
  type StoreItemRow,
} from './store-items.repository.ts';
import type {
  AdminStoreItem,
  CreateStoreItemInput,
  StoreItem,
  StoreItemsQuery,
  UpdateStoreItemInput,
} from './store-items.schemas.ts';

function presentStoreItem(context: Context, row: StoreItemRow): StoreItem {
  const image = row.image && presentMedia(context, row.image);
  return {
    ...row,
    image,
    imageUrl: image?.url ?? null,
    active: Boolean(row.isActive),
    isEmployeesOnly: Boolean(row.isEmployeesOnly),
  };
}

function presentAdminStoreItem(context: Context, row: AdminStoreItemRow): AdminStoreItem {
  return { ...presentStoreItem(context, row), hasRedemptions: Boolean(row.hasRedemptions) };
}

async function requireAttachableImage(context: ActorContext, fileId: string | null | undefined) {
  if (fileId) {
    await requireAttachableFiles(context, {
      fieldName: 'imageFileId',
      fileIds: [fileId],
      expectedKind: 'image',
    });
  }
}

export async function listStoreItems(
  context: ActorContext,
  query: StoreItemsQuery,
): Promise<Page<StoreItem>> {
  const rows = await selectVisibleStoreItems(context.database, context.actor.id, query);
  return mapPage(
    buildPage(rows, query.limit, (row) => [row.cost, row.id]),
    (row) => presentStoreItem(context, row),
  );
}

export async function getStoreItem(context: ActorContext, id: string): Promise<StoreItem> {
  const row = await findVisibleStoreItem(context.database, context.actor.id, id);
  return presentStoreItem(context, requireFound(row, 'store item', id));
}

export async function listAdminStoreItems(
  context: Context,
  query: NamePageQuery,
): Promise<Page<AdminStoreItem>> {
  const rows = await selectAdminStoreItems(context.database, query);
  return mapPage(
    buildPage(rows, query.limit, (row) => [row.name, row.id]),
    (row) => presentAdminStoreItem(context, row),
  );
}

export async function getAdminStoreItem(context: Context, id: string): Promise<AdminStoreItem> {
  const row = await findAdminStoreItem(context.database, id);
  return presentAdminStoreItem(context, requireFound(row, 'store item', id));
}

export async function createStoreItem(
  context: ActorContext,
  input: CreateStoreItemInput,
): Promise<AdminStoreItem> {
  await requireAttachableImage(context, input.imageFileId);
  const id = createId();
  await insertStoreItem(context.database, id, input, context.now);
  const { name: title, cost, stock } = input;
  await recordAuditEvent(context, { action: 'store_item_created', title, cost, stock });
  return getAdminStoreItem(context, id);
}

export async function updateStoreItem(
  context: ActorContext,
  id: string,
  input: UpdateStoreItemInput,
): Promise<AdminStoreItem> {
  await lockStoreItem(context.database, id);
  const previousItem = await getAdminStoreItem(context, id);
  const { stock } = previousItem;
  if (input.expectedStock !== undefined && input.expectedStock !== stock) {
    throw new ConflictError({
      code: 'stock_changed',
      userMessage: 'The stock changed while you were editing',
      logMessage: `store item ${id} has stock ${stock}, expected ${input.expectedStock}`,
    });
  }

  await requireAttachableImage(context, input.imageFileId);
  await updateStoreItemRow(context.database, id, input);
  const item = await getAdminStoreItem(context, id);
  await recordStoreItemChanges(context, previousItem, item);
  return item;
}

export async function deleteStoreItem(context: Context, id: string): Promise<void> {
  await lockStoreItem(context.database, id);
  const { name, hasRedemptions } = await getAdminStoreItem(context, id);
  if (hasRedemptions) {
    throw new ConflictError({
      code: 'store_item_in_use',
      userMessage: 'This reward has been redeemed before. Hide it instead',
      logMessage: `store item ${id} is referenced by redemptions`,
    });
  }
  await deleteStoreItemRow(context.database, id);
  await recordAuditEvent(context, { action: 'store_item_deleted', title: name });
}
