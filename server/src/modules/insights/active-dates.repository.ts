import { executeStatement, type Database } from '../../database/sql.ts';

/** Does nothing when another session of the member has recorded `date`. */
export async function insertActiveDate(database: Database, userId: string, date: string): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO active_dates (user_id, date) VALUES (?, ?) ON DUPLICATE KEY UPDATE date = date',
    [userId, date],
  );
}

export async function deleteActiveDatesBefore(database: Database, date: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM active_dates WHERE date < ?', [date]);
}
