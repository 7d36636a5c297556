import { requestApi } from './client';
import type { Schemas } from './types';

export type Overview = Schemas['Overview'];
export type TagReachTotals = Schemas['TagReachTotals'];
export type AdminTasks = Schemas['AdminTasks'];

export const PERIOD_DAY_COUNTS = ['7', '30', '90'] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];

export function getOverview(dayCount: PeriodDayCount) {
  return requestApi('get', '/admin/overview', { query: { dayCount } });
}

export function getAdminTasks() {
  return requestApi('get', '/admin/tasks');
}
