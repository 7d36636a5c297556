import type { ViewerContext } from '../../context.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { MINUTE_MS } from '../../lib/time.ts';
import { invitationJobType } from './invitations.service.ts';
import {
  lockInvitableUserIds,
  selectQueuedInvitations,
  updateInvitedAt,
} from './paced-invitations.repository.ts';

const BATCH_SIZE = 500;

/**
 * Queues invitations at INVITATIONS_PER_MINUTE, behind those already queued. It skips users who are deactivated, have
 * signed in or already have a queued invitation. Returns the invited ids and the time of the last mail.
 */
export async function queuePacedInvitations(
  context: ViewerContext,
  userIds: string[],
): Promise<{ invitedUserIds: string[]; lastSendAt: Date | null }> {
  const { database, config, now } = context;
  const invitableIds = await lockInvitableUserIds(database, userIds);
  const queuedJobs = await selectQueuedInvitations(database, invitationJobType.kind);
  const queuedUserIds = new Set(queuedJobs.map((job) => job.userId));
  const invitedUserIds = invitableIds.filter((id) => !queuedUserIds.has(id));

  const intervalMs = Math.ceil(MINUTE_MS / config.INVITATIONS_PER_MINUTE);
  // The runAt of a job that has been attempted is its lease or its backoff, not a position in the queue.
  const lastQueuedJob = queuedJobs.find((job) => job.attemptCount === 0);
  const startTimeMs = Math.max(now.getTime(), lastQueuedJob ? lastQueuedJob.runAt.getTime() + intervalMs : 0);
  const getSendTime = (index: number) => new Date(startTimeMs + index * intervalMs);

  for (let startIndex = 0; startIndex < invitedUserIds.length; startIndex += BATCH_SIZE) {
    const batchIds = invitedUserIds.slice(startIndex, startIndex + BATCH_SIZE);
    const jobs = batchIds.map((userId, index) => ({
      payload: { userId, language: context.actor?.language },
      runAt: getSendTime(startIndex + index),
    }));
    await updateInvitedAt(database, batchIds, now);
    await enqueueJobs(context, invitationJobType, jobs);
  }
  const lastSendAt = invitedUserIds.length > 0 ? getSendTime(invitedUserIds.length - 1) : null;
  return { invitedUserIds, lastSendAt };
}
