import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { InvalidInputError } from '../../http/errors.ts';
import { getLocalDate } from '../../lib/time.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { selectEndedUserIds } from './admin-members.repository.ts';
import { deactivateUsers } from './bulk-actions.repository.ts';
import { findUser } from './members.repository.ts';
import { isLastSuperadmin, lockUsersAndSuperadmins } from './superadmins.service.ts';

function getCompanyDate({ config, now }: Context): string {
  return getLocalDate(now, config.COMPANY_TIME_ZONE);
}

/** An account works until the end of its `endDate` in the company's time zone. */
export function hasEndDatePassed(context: Context, endDate: string | null | undefined): boolean {
  return typeof endDate === 'string' && endDate < getCompanyDate(context);
}

export function assertEndDateNotPassed(context: Context, endDate: string | null | undefined): void {
  if (hasEndDatePassed(context, endDate)) {
    throw new InvalidInputError(
      { endDate: `${endDate} is before ${getCompanyDate(context)}` },
      'end_date_passed',
    );
  }
}

async function deactivateEndedAccount(context: Context, userId: string): Promise<void> {
  const superadminIds = await lockUsersAndSuperadmins(context, [userId]);
  const user = await findUser(context.database, userId);
  if (user?.isActive && hasEndDatePassed(context, user.endDate) && !isLastSuperadmin(superadminIds, userId)) {
    await deactivateUsers(context.database, [userId]);
    await recordAuditEvent(context, { action: 'member_deactivated', memberId: userId });
  }
}

export async function deactivateEndedAccounts(context: Context): Promise<void> {
  for (const userId of await selectEndedUserIds(context.database, getCompanyDate(context))) {
    await runTransaction(context, (transactionContext) => deactivateEndedAccount(transactionContext, userId));
  }
}
