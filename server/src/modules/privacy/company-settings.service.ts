import type { ActorContext, Context } from '../../context.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { findCompanySettings, saveCompanySettings } from './company-settings.repository.ts';
import type { CompanySettings, UpdateCompanySettingsInput } from './privacy.schemas.ts';

const EMPTY_SETTINGS = { termsUrl: null, privacyPolicyUrl: null, contactEmail: null };

export async function getCompanySettings({ database, config }: Context): Promise<CompanySettings> {
  return { companyName: config.COMPANY_NAME, ...((await findCompanySettings(database)) ?? EMPTY_SETTINGS) };
}

export async function updateCompanySettings(
  context: ActorContext,
  changes: UpdateCompanySettingsInput,
): Promise<CompanySettings> {
  if (Object.keys(changes).length > 0) {
    await saveCompanySettings(context.database, changes);
    await recordAuditEvent(context, { action: 'company_settings_changed' });
  }
  return getCompanySettings(context);
}
