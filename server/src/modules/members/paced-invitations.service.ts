import type { Context } from '../../context.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { MINUTE_MS } from '../../lib/time.ts';
import { invitationJobType } from './invitations.service.ts';
import {
  lockInvitableUserIds,
  selectQueuedInvitations,
  updateInvitedAt,
} from './paced-invitations.repository.ts';

/**
 * Queues invitations at INVITATIONS_PER_MINUTE, behind those already queued. It skips users who are deactivated, have
 * signed in or already have a queued invitation. Returns the invited ids and the time of the last mail.
 */
export async function queuePacedInvitations(
  context: Context,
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
  const jobs = invitedUserIds.map((userId, index) => ({
    payload: { userId },
    runAt: new Date(startTimeMs + index * intervalMs),
  }));

  await updateInvitedAt(database, invitedUserIds, now);
  await enqueueJobs(context, invitationJobType, jobs);
  return { invitedUserIds, lastSendAt: jobs.at(-1)?.runAt ?? null };
}
