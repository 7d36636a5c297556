import { defineRecurringJob } from '../../jobs/job.ts';
import { MINUTE_MS } from '../../lib/time.ts';
import { updateTotals } from './totals.service.ts';

export const insightJobHandlers = [defineRecurringJob('update_overview_totals', 5 * MINUTE_MS, updateTotals)];
