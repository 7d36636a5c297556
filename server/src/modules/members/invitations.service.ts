import { z } from 'zod';
import type { Context } from '../../context.ts';
import { ConflictError } from '../../http/errors.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { idSchema } from '../../lib/schemas.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { createInvitationMail } from './invitation-mail.ts';
import { findUser, lockUsers, updateUserRow } from './members.repository.ts';
import type { User } from './members.schemas.ts';
import { getUser } from './members.service.ts';

export const invitationJobType = defineJobType('send_invitation', z.object({ userId: idSchema }));

export async function queueInvitation(context: Context, userId: string): Promise<void> {
  await updateUserRow(context.database, userId, { invitedAt: context.now });
  await enqueueJob(context, invitationJobType, { userId });
}

export async function resendInvitation(context: Context, userId: string): Promise<User> {
  await lockUsers(context.database, [userId]);
  const user = await getUser(context, userId);
  if (!user.active) {
    throw new ConflictError({
      code: 'user_deactivated',
      userMessage: 'Reactivate this account first',
      logMessage: `user ${userId} is deactivated`,
    });
  }
  if (user.lastSignedInAt) {
    throw new ConflictError({
      code: 'already_signed_in',
      userMessage: 'This member has already signed in',
      logMessage: `user ${userId} signed in at ${user.lastSignedInAt.toISOString()}`,
    });
  }

  await queueInvitation(context, userId);
  await recordAuditEvent(context, { action: 'invitation_resent', memberId: userId });
  return getUser(context, userId);
}

export async function sendInvitation({ database, config, mailer }: Context, userId: string): Promise<void> {
  const user = await findUser(database, userId);
  if (user?.isActive) {
    await mailer.sendMail(createInvitationMail(config, user));
  }
}
