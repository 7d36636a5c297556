// Each function checks the accounts again, since they can change between the preview and the job.
import type { Context } from '../../context.ts';
import { createId } from '../../lib/ids.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { recordUserChanges } from '../audit/changes.service.ts';
import { deactivateUsers } from '../members/bulk-actions.repository.ts';
import { findUser, lockUsers, updateUserRow } from '../members/members.repository.ts';
import { presentUser } from '../members/members.service.ts';
import { createTag } from '../tags/tags.service.ts';
import {
  deleteUserTags,
  insertImportedUsers,
  insertUserTags,
  lockTagIdByName,
  selectUsersByEmail,
  type UserTag,
} from './accounts.repository.ts';
import type { Changes } from './imports.schemas.ts';
import type { StagedRow } from './staged-rows.repository.ts';
import { getTagKey } from './tag-cells.ts';

/** `actor` is the super admin who confirmed the import, for the audit log. */
export type ApplyContext = Context & { actor: { id: string } };

async function applyTagChanges(
  context: ApplyContext,
  users: { id: string; changes: Changes }[],
): Promise<void> {
  const { database } = context;
  const tagIdsByKey = new Map<string, string>();
  const addedUserTags: UserTag[] = [];
  for (const { id: userId, changes } of users) {
    for (const tag of changes.addedTags) {
      const key = getTagKey(tag);
      const tagId =
        tagIdsByKey.get(key) ?? (await lockTagIdByName(database, tag)) ?? (await createTag(context, tag)).id;
      tagIdsByKey.set(key, tagId);
      addedUserTags.push({ userId, tagId });
    }
  }
  await deleteUserTags(
    database,
    users.flatMap(({ id: userId, changes }) => changes.removedTags.map((tag) => ({ userId, tagId: tag.id }))),
  );
  await insertUserTags(database, addedUserTags);
}

function listPlannedAccounts(rows: StagedRow[]) {
  return rows.flatMap(({ row: { email }, plan: { userId, changes } }) =>
    email ? [{ email, userId, changes }] : [],
  );
}

/** Skips an address that has an account by now. Returns the number of created accounts. */
export async function createAccounts(
  context: ApplyContext,
  importId: string,
  rows: StagedRow[],
): Promise<number> {
  const accounts = listPlannedAccounts(rows);
  const usersByEmail = await selectUsersByEmail(
    context.database,
    accounts.map(({ email }) => email),
  );
  const users = accounts
    .filter(({ email }) => !usersByEmail.has(email))
    .map((account) => ({ ...account, id: createId() }));

  await insertImportedUsers(context.database, importId, users, context.now);
  await applyTagChanges(context, users);
  return users.length;
}

/** Skips an account that has been deactivated or has another address by now. Returns the number of updated ones. */
export async function updateAccounts(context: ApplyContext, rows: StagedRow[]): Promise<number> {
  const { database } = context;
  const accounts = listPlannedAccounts(rows);
  const emails = accounts.map(({ email }) => email);
  await lockUsers(
    database,
    accounts.flatMap(({ userId }) => userId ?? []),
  );
  const previousUsersByEmail = await selectUsersByEmail(database, emails);
  const users = accounts.flatMap(({ email, userId, changes }) => {
    const previous = previousUsersByEmail.get(email);
    return previous?.id === userId && previous.isActive ? [{ id: previous.id, previous, changes }] : [];
  });

  for (const { id, changes } of users) {
    await updateUserRow(database, id, {
      name: changes.name?.to,
      kind: changes.kind?.to,
      phone: changes.phone?.to,
      birthdayDay: changes.birthday?.to.day,
      birthdayMonth: changes.birthday?.to.month,
      isBirthdayHidden: changes.birthday ? true : undefined,
    });
  }
  await applyTagChanges(context, users);

  const usersByEmail = await selectUsersByEmail(database, emails);
  for (const { previous } of users) {
    const user = usersByEmail.get(previous.email) ?? previous;
    await recordUserChanges(context, presentUser(context, previous), presentUser(context, user));
  }
  return users.length;
}

/** Skips super admins, so that an import cannot remove the last one. Returns the number of deactivated accounts. */
export async function deactivateAccounts(context: ApplyContext, userIds: string[]): Promise<number> {
  const { database } = context;
  await lockUsers(database, userIds);
  let deactivatedCount = 0;
  for (const id of userIds) {
    const user = await findUser(database, id);
    if (user?.isActive && user.role !== 'superadmin') {
      await deactivateUsers(database, [id]);
      await recordAuditEvent(context, { action: 'member_deactivated', memberId: id });
      deactivatedCount += 1;
    }
  }
  return deactivatedCount;
}
