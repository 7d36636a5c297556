import { defineJobHandler } from '../../jobs/job.ts';
import { publishScheduledJobType } from '../content/schedule.ts';
import { publishScheduledItem } from './scheduling.service.ts';

export const reachJobHandlers = [defineJobHandler(publishScheduledJobType, publishScheduledItem)];
