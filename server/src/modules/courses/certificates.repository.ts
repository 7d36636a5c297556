import { isMysqlError } from '../../database/errors.ts';
import { executeStatement, selectRow, selectRows, type Database } from '../../database/sql.ts';
import type { Certificate } from './certificates.schemas.ts';

export type CertificateRow = Omit<Certificate, 'companyName'>;

const CERTIFICATE_SELECT = `SELECT id, user_id AS userId, course_id AS courseId, code, course_title AS courseTitle,
  recipient_name AS recipientName, issued_at AS issuedAt FROM certificates`;

export function findUserCertificate(database: Database, userId: string, id: string) {
  return selectRow<CertificateRow>(database, `${CERTIFICATE_SELECT} WHERE id = ? AND user_id = ?`, [
    id,
    userId,
  ]);
}

export function findCertificateByCode(database: Database, code: string) {
  return selectRow<CertificateRow>(database, `${CERTIFICATE_SELECT} WHERE code = ?`, [code]);
}

export function selectUserCertificates(database: Database, userId: string) {
  return selectRows<CertificateRow>(
    database,
    `${CERTIFICATE_SELECT} WHERE user_id = ? ORDER BY issued_at DESC, id DESC`,
    [userId],
  );
}

export function findCourseCertificate(database: Database, userId: string, courseId: string) {
  return selectRow<CertificateRow>(database, `${CERTIFICATE_SELECT} WHERE user_id = ? AND course_id = ?`, [
    userId,
    courseId,
  ]);
}

/** Copies the user's current name into the certificate. Returns false when a unique key refuses the row. */
export async function insertCertificate(
  database: Database,
  { id, userId, courseId, code, courseTitle, issuedAt }: Omit<CertificateRow, 'recipientName'>,
): Promise<boolean> {
  try {
    await executeStatement(
      database,
      `INSERT INTO certificates (id, user_id, course_id, code, course_title, recipient_name, issued_at)
       SELECT ?, id, ?, ?, ?, name, ? FROM users WHERE id = ?`,
      [id, courseId, code, courseTitle, issuedAt, userId],
    );
    return true;
  } catch (error) {
    if (isMysqlError(error, 'ER_DUP_ENTRY')) {
      return false;
    }
    throw error;
  }
}
