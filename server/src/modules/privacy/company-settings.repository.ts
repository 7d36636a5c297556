import { executeStatement, selectRow, updateRow, type Database } from '../../database/sql.ts';
import type { CompanySettings, UpdateCompanySettingsInput } from './privacy.schemas.ts';

export function findCompanySettings(database: Database) {
  return selectRow<Omit<CompanySettings, 'companyName'>>(
    database,
    `SELECT terms_url AS termsUrl, privacy_policy_url AS privacyPolicyUrl, contact_email AS contactEmail
     FROM company_settings`,
  );
}

/** Creates the table's one row if necessary. A field that is undefined keeps its value. */
export async function saveCompanySettings(
  database: Database,
  changes: UpdateCompanySettingsInput,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO company_settings (id) VALUES (1) ON DUPLICATE KEY UPDATE id = 1',
  );
  await updateRow(database, 'company_settings', '1', {
    terms_url: changes.termsUrl,
    privacy_policy_url: changes.privacyPolicyUrl,
    contact_email: changes.contactEmail,
  });
}
