import { defineJobHandler } from '../../jobs/job.ts';
import { invitationJobType, sendInvitation } from './invitations.service.ts';

export const memberJobHandlers = [
  defineJobHandler(invitationJobType, (context, { userId }) => sendInvitation(context, userId)),
];
