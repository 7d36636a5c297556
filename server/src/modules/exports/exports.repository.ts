import {
  buildValueList,
  executeStatement,
  insertRow,
  selectRow,
  selectRows,
  type Database,
} from '../../database/sql.ts';
import { USER_COLUMNS, type UserRow } from '../members/members.repository.ts';
import type { CreateExportInput } from './exports.schemas.ts';

interface ExportRow {
  fileName: string;
  request: CreateExportInput;
}

export function insertExport(
  database: Database,
  csvExport: ExportRow & { id: string; actorId: string; expiresAt: Date },
): Promise<void> {
  return insertRow(database, 'csv_exports', {
    id: csvExport.id,
    actor_id: csvExport.actorId,
    file_name: csvExport.fileName,
    request: JSON.stringify(csvExport.request),
    expires_at: csvExport.expiresAt,
  });
}

/** An export counts as missing once the admin who requested it is deactivated or demoted. */
export function findExport(database: Database, id: string): Promise<ExportRow | undefined> {
  return selectRow<ExportRow>(
    database,
    `SELECT file_name AS fileName, request FROM csv_exports JOIN users ON users.id = actor_id
     WHERE csv_exports.id = ? AND users.is_active AND users.role <> 'member'`,
    [id],
  );
}

export async function deleteExpiredExports(database: Database, now: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM csv_exports WHERE expires_at <= ?', [now]);
}

/** Leaves out deleted accounts, which have no address. */
export async function selectExportableUsers(
  database: Database,
  ids: string[],
): Promise<Map<string, UserRow>> {
  const users = await selectRows<UserRow>(
    database,
    `SELECT ${USER_COLUMNS} FROM users WHERE id IN (${buildValueList(ids)}) AND email IS NOT NULL`,
  );
  return new Map(users.map((user) => [user.id, user]));
}
