import { z } from 'zod';
import type { ActorContext, Context } from '../../context.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { idSchema } from '../../lib/schemas.ts';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { deleteFileIfUnused } from '../media/media.service.ts';
import { getUser } from '../members/members.service.ts';
import {
  assertNotLastSuperadmin,
  assertSuperadmin,
  lockUsersAndSuperadmins,
} from '../members/superadmins.service.ts';
import { rejectRedemption } from '../rewards/admin-redemptions.service.ts';
import {
  anonymizeRecords,
  anonymizeUser,
  deleteRowsByEmail,
  deleteRowsByUserId,
  deleteStoredResponses,
  deleteUserJobs,
  selectPendingRedemptionIds,
  selectUploadedFileIds,
} from './deletion.repository.ts';

export const deleteUploadsJobType = defineJobType('delete_uploads', z.object({ uploaderId: idSchema }));

/** A request or job that was in progress during a deletion can insert a row after it. This job deletes such rows. */
export const deleteLateRowsJobType = defineJobType('delete_late_rows', z.object({ deletedUserId: idSchema }));

/** Removes the user's personal data. Their content and ledger stay, under a row that no longer identifies them. */
export async function deleteAccount(context: ActorContext, userId: string): Promise<void> {
  const { database, actor, now } = context;
  const superadminIds = await lockUsersAndSuperadmins(context, [actor.id, userId]);
  if (userId !== actor.id) {
    assertSuperadmin(superadminIds, actor.id, `deleting user ${userId}`);
  }
  const user = await getUser(context, userId);
  assertNotLastSuperadmin(superadminIds, userId);

  // A rejection queues a notification, so it precedes the deletion of the user's jobs.
  for (const redemptionId of await selectPendingRedemptionIds(database, userId)) {
    await rejectRedemption(context, redemptionId, {});
  }
  await deleteUserJobs(database, userId);
  await deleteRowsByUserId(database, userId);
  await deleteRowsByEmail(database, user.email);
  await deleteStoredResponses(database, user);
  await anonymizeRecords(database, userId);
  await anonymizeUser(database, userId, now);
  await enqueueJob(context, deleteUploadsJobType, { uploaderId: userId });
  await enqueueJob(
    context,
    deleteLateRowsJobType,
    { deletedUserId: userId },
    addMilliseconds(now, MINUTE_MS),
  );
  await recordAuditEvent(context, { action: 'account_deleted', memberId: userId });
}

/** Deletes the current and earlier profile photos, and every other upload that no content or store item uses. */
export async function deleteUploads(context: Context, uploaderId: string): Promise<void> {
  for (const fileId of await selectUploadedFileIds(context.database, uploaderId)) {
    await deleteFileIfUnused(context, fileId);
  }
}
