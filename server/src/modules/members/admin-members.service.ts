import type { ActorContext, Context } from '../../context.ts';
import { isMysqlError } from '../../database/errors.ts';
import { ConflictError, ForbiddenError } from '../../http/errors.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import { createId } from '../../lib/ids.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { recordUserChanges } from '../audit/changes.service.ts';
import { deleteUserSessions } from '../auth/sessions.repository.ts';
import { assertTagsExist } from '../tags/tags.service.ts';
import { selectActiveSuperadminIds, selectUsers } from './admin-members.repository.ts';
import type { InviteUserInput, UpdateUserInput, UsersQuery } from './admin-members.schemas.ts';
import { queueInvitation } from './invitations.service.ts';
import { insertUser, lockUsers, replaceUserTags, updateUserRow } from './members.repository.ts';
import type { User } from './members.schemas.ts';
import { getUser, presentUser } from './members.service.ts';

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

export async function inviteUser(context: Context, { tagIds, ...account }: InviteUserInput): Promise<User> {
  const id = createId();
  await insertUser(context.database, { id, ...account, createdAt: context.now }).catch((error) =>
    convertDuplicateEmailError(error, id),
  );
  await assignTags(context, id, tagIds);
  await queueInvitation(context, id);
  await recordAuditEvent(context, { action: 'member_invited', memberId: id, role: account.role });
  return getUser(context, id);
}

/** Call it with all super admins locked. It reads the actor's role again, which a concurrent request may have removed. */
async function assertAccountChangesAllowed(
  { database, actor }: ActorContext,
  userId: string,
  changes: AccountChanges,
): Promise<void> {
  const superadminIds = await selectActiveSuperadminIds(database);
  if (!superadminIds.includes(actor.id)) {
    throw new ForbiddenError(`changing ${Object.keys(changes).join(', ')} requires role superadmin`);
  }

  const { role = 'superadmin', active = true } = changes;
  if ((role !== 'superadmin' || !active) && superadminIds.every((id) => id === userId)) {
    throw new ConflictError({
      code: 'last_superadmin',
      userMessage: 'Make someone else a super admin first',
      logMessage: `user ${userId} is the last active superadmin`,
    });
  }
}

async function updateAccount(context: ActorContext, user: User, changes: AccountChanges): Promise<void> {
  const { database } = context;
  await assertAccountChangesAllowed(context, user.id, changes);
  const { active: isActive = user.active, ...otherChanges } = changes;
  await updateUserRow(database, user.id, { ...otherChanges, isActive }).catch((error) =>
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
  const { database, actor } = context;
  const hasAccountChanges = Object.keys(accountChanges).length > 0;
  const superadminIds = hasAccountChanges ? await selectActiveSuperadminIds(database) : [];
  await lockUsers(database, [actor.id, id, ...superadminIds]);
  const user = await getUser(context, id);

  if (hasAccountChanges) {
    await updateAccount(context, user, accountChanges);
  }
  if (tagIds) {
    await assignTags(context, id, tagIds);
  }
  const updatedUser = await getUser(context, id);
  await recordUserChanges(context, user, updatedUser);
  return updatedUser;
}
