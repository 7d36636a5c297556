import {
  buildCursorCondition,
  escapeValue,
  executeStatement,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { NamePageQuery } from '../../http/pagination.ts';
import { buildAudienceCondition } from '../content/visibility.repository.ts';
import { buildMediaColumn, type MediaRow } from '../media/media.repository.ts';
import type { CreateStoreItemInput, StoreItemsQuery, UpdateStoreItemInput } from './store-items.schemas.ts';

export interface StoreItemRow {
  id: string;
  name: string;
  description: string;
  image: MediaRow | null;
  cost: number;
  stock: number;
  isActive: SqlBoolean;
  isEmployeesOnly: SqlBoolean;
}

export interface AdminStoreItemRow extends StoreItemRow {
  hasRedemptions: SqlBoolean;
}

/** Selects the `MediaRow` of the picture of `store_items`, or NULL. */
export const STORE_ITEM_IMAGE = buildMediaColumn('store_items.image_file_id');

const STORE_ITEM_COLUMNS = `store_items.id, store_items.name, store_items.description, ${STORE_ITEM_IMAGE} AS image,
  store_items.cost, store_items.stock, store_items.is_active AS isActive,
  store_items.is_employees_only AS isEmployeesOnly`;

const ADMIN_STORE_ITEM_COLUMNS = `${STORE_ITEM_COLUMNS},
  EXISTS (SELECT 1 FROM redemptions WHERE redemptions.item_id = store_items.id) AS hasRedemptions`;

const IS_IN_STORE_AUDIENCE = buildAudienceCondition({
  isEmployeesOnly: 'store_items.is_employees_only',
  isTargeted: 'FALSE',
  tagIds: 'NULL',
});

function buildStoreVisibilityJoin(userId: string): string {
  return `JOIN users AS viewer
    ON viewer.id = ${escapeValue(userId)} AND store_items.is_active = TRUE AND ${IS_IN_STORE_AUDIENCE}`;
}

export function selectVisibleStoreItems(
  database: Database,
  userId: string,
  { cursor, limit, maxCost }: StoreItemsQuery,
): Promise<StoreItemRow[]> {
  return selectRows<StoreItemRow>(
    database,
    `SELECT ${STORE_ITEM_COLUMNS} FROM store_items ${buildStoreVisibilityJoin(userId)}
     WHERE ${maxCost === undefined ? 'TRUE' : `store_items.cost <= ${escapeValue(maxCost)}`}
       AND ${buildCursorCondition(['store_items.cost', 'store_items.id'], 'ASC', cursor)}
     ORDER BY store_items.cost, store_items.id LIMIT ${limit + 1}`,
  );
}

export function findVisibleStoreItem(database: Database, userId: string, id: string) {
  return selectRow<StoreItemRow>(
    database,
    `SELECT ${STORE_ITEM_COLUMNS} FROM store_items ${buildStoreVisibilityJoin(userId)}
     WHERE store_items.id = ?`,
    [id],
  );
}

export function selectAdminStoreItems(
  database: Database,
  { cursor, limit }: NamePageQuery,
): Promise<AdminStoreItemRow[]> {
  return selectRows<AdminStoreItemRow>(
    database,
    `SELECT ${ADMIN_STORE_ITEM_COLUMNS} FROM store_items
     WHERE ${buildCursorCondition(['name', 'id'], 'ASC', cursor)} ORDER BY name, id LIMIT ${limit + 1}`,
  );
}

export function findAdminStoreItem(database: Database, id: string) {
  return selectRow<AdminStoreItemRow>(
    database,
    `SELECT ${ADMIN_STORE_ITEM_COLUMNS} FROM store_items WHERE id = ?`,
    [id],
  );
}

/** Serialises changes to one item. Call it before reading the stock or the cost that a change depends on. */
export async function lockStoreItem(database: Database, id: string): Promise<void> {
  await selectRow(database, 'SELECT id FROM store_items WHERE id = ? FOR UPDATE', [id]);
}

function getColumnValues(input: UpdateStoreItemInput) {
  return {
    name: input.name,
    description: input.description,
    image_file_id: input.imageFileId,
    cost: input.cost,
    stock: input.stock,
    is_active: input.active,
    is_employees_only: input.isEmployeesOnly,
  };
}

export function insertStoreItem(
  database: Database,
  id: string,
  input: CreateStoreItemInput,
  createdAt: Date,
): Promise<void> {
  return insertRow(database, 'store_items', { id, ...getColumnValues(input), created_at: createdAt });
}

export function updateStoreItemRow(
  database: Database,
  id: string,
  input: UpdateStoreItemInput,
): Promise<void> {
  return updateRow(database, 'store_items', id, getColumnValues(input));
}

export async function changeStock(database: Database, id: string, delta: 1 | -1): Promise<void> {
  await executeStatement(database, 'UPDATE store_items SET stock = stock + ? WHERE id = ?', [delta, id]);
}

export async function deleteStoreItemRow(database: Database, id: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM store_items WHERE id = ?', [id]);
}
