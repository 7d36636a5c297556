import { z } from 'zod';
import type { ActorContext, Context } from '../../context.ts';
import { ConflictError } from '../../http/errors.ts';
import { languageSchema } from '../../i18n/i18n.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { idSchema } from '../../lib/schemas.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { createInvitationMail } from './invitation-mail.ts';
import { findUser, lockUsers, updateUserRow } from './members.repository.ts';
import type { User } from './members.schemas.ts';
import { getUser } from './members.service.ts';

// An invitee has never signed in and so has reported no language. `language` is the inviting admin's.
const invitationSchema = z.object({ userId: idSchema, language: languageSchema.optional() });

export const invitationJobType = defineJobType('send_invitation', invitationSchema);

export async function queueInvitation(context: ActorContext, userId: string): Promise<void> {
  await updateUserRow(context.database, userId, { invitedAt: context.now });
  await enqueueJob(context, invitationJobType, { userId, language: context.actor.language });
}

export async function resendInvitation(context: ActorContext, userId: string): Promise<User> {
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

export async function sendInvitation(
  { database, config, mailer }: Context,
  { userId, language }: z.output<typeof invitationSchema>,
): Promise<void> {
  const user = await findUser(database, userId);
  if (user?.isActive) {
    await mailer.sendMail(createInvitationMail(config, user, language));
  }
}
