import { defineJobHandler } from '../../jobs/job.ts';
import { deleteContentRow } from '../content/content.repository.ts';
import { purgeEventJobType } from './admin-events.service.ts';

export const calendarJobHandlers = [
  // No request can restore an archived event, so the job is always due. A repeated run deletes nothing.
  defineJobHandler(purgeEventJobType, ({ database }, { eventId }) => deleteContentRow(database, eventId)),
];
