import type { ActorContext } from '../../context.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { assertTagsExist, getTag } from '../tags/tags.service.ts';
import { deactivateUsers, deleteUsersTag, insertUsersTag } from './bulk-actions.repository.ts';
import type { BulkActionResult, BulkTagActionInput } from './bulk-actions.schemas.ts';
import { lockUsers } from './members.repository.ts';
import { queuePacedInvitations } from './paced-invitations.service.ts';
import { assertSuperadmin, lockUsersAndSuperadmins } from './superadmins.service.ts';

const TAG_OPERATIONS = { members_tag_added: insertUsersTag, members_tag_removed: deleteUsersTag };

function buildResult(userIds: string[], changedCount: number): BulkActionResult {
  return { changedCount, skippedCount: userIds.length - changedCount };
}

async function changeUsersTag(
  context: ActorContext,
  action: keyof typeof TAG_OPERATIONS,
  { userIds, tagId }: BulkTagActionInput,
): Promise<BulkActionResult> {
  const { database, actor } = context;
  await lockUsers(database, [actor.id, ...userIds]);
  await assertTagsExist(context, [tagId]);

  const memberCount = await TAG_OPERATIONS[action](database, userIds, tagId);
  if (memberCount > 0) {
    const { name: tagName } = await getTag(context, tagId);
    await recordAuditEvent(context, { action, tagName, memberCount });
  }
  return buildResult(userIds, memberCount);
}

export function addTagInBulk(context: ActorContext, input: BulkTagActionInput): Promise<BulkActionResult> {
  return changeUsersTag(context, 'members_tag_added', input);
}

export function removeTagInBulk(context: ActorContext, input: BulkTagActionInput): Promise<BulkActionResult> {
  return changeUsersTag(context, 'members_tag_removed', input);
}

export async function inviteInBulk(context: ActorContext, userIds: string[]): Promise<BulkActionResult> {
  const { invitedUserIds } = await queuePacedInvitations(context, userIds);
  if (invitedUserIds.length > 0) {
    await recordAuditEvent(context, { action: 'members_invited', memberCount: invitedUserIds.length });
  }
  return buildResult(userIds, invitedUserIds.length);
}

/** Skips the actor, so an active super admin always remains. */
export async function deactivateInBulk(context: ActorContext, userIds: string[]): Promise<BulkActionResult> {
  const { database, actor } = context;
  const superadminIds = await lockUsersAndSuperadmins(context, [actor.id, ...userIds]);
  assertSuperadmin(superadminIds, actor.id, 'deactivating users');

  const otherUserIds = userIds.filter((id) => id !== actor.id);
  const memberCount = await deactivateUsers(database, otherUserIds);
  if (memberCount > 0) {
    await recordAuditEvent(context, { action: 'members_deactivated', memberCount });
  }
  return buildResult(userIds, memberCount);
}
