import { defineJobHandler, defineRecurringJob } from '../../jobs/job.ts';
import { MINUTE_MS } from '../../lib/time.ts';
import { deactivateEndedAccounts } from './end-dates.service.ts';
import { invitationJobType, sendInvitation } from './invitations.service.ts';

export const memberJobHandlers = [
  defineJobHandler(invitationJobType, sendInvitation),
  defineRecurringJob('deactivate_ended_accounts', MINUTE_MS, deactivateEndedAccounts),
];
