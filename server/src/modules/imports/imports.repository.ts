import {
  buildCursorCondition,
  executeStatement,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
  type Database,
} from '../../database/sql.ts';
import type { InstantPageQuery } from '../../http/pagination.ts';
import type { MemberImport } from './imports.schemas.ts';

export interface MemberImportRow extends Omit<MemberImport, 'invitationsPerMinute'> {
  actorId: string;
}

const UNINVITED_USERS = `member_import_users JOIN users ON users.id = member_import_users.user_id
  AND relation = 'created' AND users.is_active AND users.invited_at IS NULL AND users.last_signed_in_at IS NULL`;

const IMPORT_COLUMNS = `id, file_name AS fileName, status, actor_id AS actorId, preview,
  total_step_count AS totalStepCount, completed_step_count AS completedStepCount, created_count AS createdCount,
  updated_count AS updatedCount, deactivated_count AS deactivatedCount, last_invitation_at AS lastInvitationAt,
  expires_at AS expiresAt, created_at AS createdAt,
  IF(status = 'completed', (SELECT COUNT(*) FROM ${UNINVITED_USERS} WHERE import_id = member_imports.id), 0)
    AS uninvitedCount`;

export function insertImport(
  database: Database,
  memberImport: Pick<MemberImportRow, 'id' | 'fileName' | 'actorId' | 'expiresAt' | 'createdAt'>,
): Promise<void> {
  return insertRow(database, 'member_imports', {
    id: memberImport.id,
    file_name: memberImport.fileName,
    status: 'uploading',
    actor_id: memberImport.actorId,
    expires_at: memberImport.expiresAt,
    created_at: memberImport.createdAt,
  });
}

/** An import whose file has not arrived counts as missing. */
export function findImport(database: Database, id: string): Promise<MemberImportRow | undefined> {
  return selectRow<MemberImportRow>(
    database,
    `SELECT ${IMPORT_COLUMNS} FROM member_imports WHERE id = ? AND status <> 'uploading'`,
    [id],
  );
}

export async function lockImportStatus(database: Database, id: string) {
  const row = await selectRow<{ status: MemberImport['status'] | 'uploading' }>(
    database,
    'SELECT status FROM member_imports WHERE id = ? FOR UPDATE',
    [id],
  );
  return row?.status;
}

export function selectImports(database: Database, { cursor, limit }: InstantPageQuery) {
  return selectRows<MemberImportRow>(
    database,
    `SELECT ${IMPORT_COLUMNS} FROM member_imports
     WHERE status <> 'uploading' AND ${buildCursorCondition(['created_at', 'id'], 'DESC', cursor)}
     ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`,
  );
}

export function updateImportRow(
  database: Database,
  id: string,
  changes: Partial<Omit<MemberImportRow, 'id' | 'fileName' | 'uninvitedCount' | 'createdAt'>>,
): Promise<void> {
  return updateRow(database, 'member_imports', id, {
    status: changes.status,
    actor_id: changes.actorId,
    preview: changes.preview && JSON.stringify(changes.preview),
    total_step_count: changes.totalStepCount,
    completed_step_count: changes.completedStepCount,
    created_count: changes.createdCount,
    updated_count: changes.updatedCount,
    deactivated_count: changes.deactivatedCount,
    last_invitation_at: changes.lastInvitationAt,
    expires_at: changes.expiresAt,
  });
}

export async function deleteImportRow(database: Database, id: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM member_imports WHERE id = ?', [id]);
}

export async function selectUninvitedUserIds(database: Database, importId: string): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    database,
    `SELECT users.id FROM ${UNINVITED_USERS} WHERE import_id = ?`,
    [importId],
  );
  return rows.map((row) => row.id);
}

/** Deletes expired imports that were never confirmed, and the remaining rows of expired completed ones. */
export async function deleteExpiredImportData(database: Database, now: Date): Promise<void> {
  await executeStatement(
    database,
    "DELETE FROM member_imports WHERE status IN ('uploading', 'preview') AND expires_at <= ?",
    [now],
  );
  await executeStatement(
    database,
    `DELETE member_import_rows FROM member_import_rows JOIN member_imports ON member_imports.id = import_id
     WHERE status = 'completed' AND expires_at <= ?`,
    [now],
  );
  await executeStatement(
    database,
    "UPDATE member_imports SET expires_at = NULL WHERE status = 'completed' AND expires_at <= ?",
    [now],
  );
}
