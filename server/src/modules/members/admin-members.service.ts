import type { ActorContext, Context } from '../../context.ts';
import { isMysqlError } from '../../database/errors.ts';
import { ConflictError } from '../../http/errors.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import { createId } from '../../lib/ids.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { recordUserChanges } from '../audit/changes.service.ts';
import { deleteUserSessions } from '../auth/sessions.repository.ts';
import { assertTagsExist } from '../tags/tags.service.ts';
import { selectUsers } from './admin-members.repository.ts';
import type { InviteUserInput, UpdateUserInput, UsersQuery } from './admin-members.schemas.ts';
import { assertEndDateNotPassed, hasEndDatePassed } from './end-dates.service.ts';
import { queueInvitation } from './invitations.service.ts';
import { insertUser, replaceUserTags, updateUserRow } from './members.repository.ts';
import type { User } from './members.schemas.ts';
import { getUser, presentUser } from './members.service.ts';
import { assertNotLastSuperadmin, assertSuperadmin, lockUsersAndSuperadmins } from './superadmins.service.ts';

type AccountChanges = Omit<UpdateUserInput, 'tagIds'>;

function convertDuplicateEmailError(error: unknown, id: string): never {
  if (isMysqlError(error, 'ER_DUP_ENTRY')) {
    throw new ConflictError({
      code: 'email_exists',
      userMessage: 'Someone already has this e-mail address',
      logMessage: `user ${id} has the email of another user`,
    });
  }
  throw error;
}

async function assignTags(context: Context, userId: string, tagIds: string[]): Promise<void> {
  await assertTagsExist(context, tagIds);
  await replaceUserTags(context.database, userId, tagIds);
}

export async function listUsers(context: Context, query: UsersQuery): Promise<Page<User>> {
  const rows = await selectUsers(context.database, query);
  const page = buildPage(rows, query.limit, (row) => [row.name, row.id]);
  return mapPage(page, (row) => presentUser(context, row));
}

export async function inviteUser(
  context: ActorContext,
  { tagIds, endDate, ...account }: InviteUserInput,
): Promise<User> {
  assertEndDateNotPassed(context, endDate);
  const id = createId();
  await insertUser(context.database, { id, ...account, createdAt: context.now }).catch((error) =>
    convertDuplicateEmailError(error, id),
  );
  await updateUserRow(context.database, id, { endDate });
  await assignTags(context, id, tagIds);
  await queueInvitation(context, id);
  await recordAuditEvent(context, { action: 'member_invited', memberId: id, role: account.role });
  return getUser(context, id);
}

function assertAccountChangesAllowed(
  context: ActorContext,
  superadminIds: string[],
  userId: string,
  changes: AccountChanges,
): void {
  assertSuperadmin(superadminIds, context.actor.id, `changing ${Object.keys(changes).join(', ')}`);
  const { role = 'superadmin', active = true } = changes;
  if (role !== 'superadmin' || !active) {
    assertNotLastSuperadmin(superadminIds, userId);
  }
  assertEndDateNotPassed(context, changes.endDate);
}

async function updateAccount(context: ActorContext, user: User, changes: AccountChanges): Promise<void> {
  const { database } = context;
  const { active: isActive = user.active, ...otherChanges } = changes;
  // An end date that has passed would deactivate a reactivated account again.
  const endDateReset = changes.active && hasEndDatePassed(context, user.endDate) ? { endDate: null } : {};
  await updateUserRow(database, user.id, { ...endDateReset, ...otherChanges, isActive }).catch((error) =>
    convertDuplicateEmailError(error, user.id),
  );

  // The address is the credential, so the sessions that the previous one started end with it.
  const isEmailChanged = changes.email !== undefined && changes.email !== user.email;
  if (!isActive || isEmailChanged) {
    await deleteUserSessions(database, user.id);
  }
  if (isActive && isEmailChanged && !user.lastSignedInAt) {
    await queueInvitation(context, user.id);
  }
}

export async function updateUser(
  context: ActorContext,
  id: string,
  { tagIds, ...accountChanges }: UpdateUserInput,
): Promise<User> {
  const superadminIds = await lockUsersAndSuperadmins(context, [context.actor.id, id]);
  const user = await getUser(context, id);

  if (Object.keys(accountChanges).length > 0) {
    assertAccountChangesAllowed(context, superadminIds, id, accountChanges);
    await updateAccount(context, user, accountChanges);
  }
  if (tagIds) {
    await assignTags(context, id, tagIds);
  }
  const updatedUser = await getUser(context, id);
  await recordUserChanges(context, user, updatedUser);
  return updatedUser;
}
