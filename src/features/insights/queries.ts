import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getAdminTasks, getOverview, type PeriodDayCount } from '@/api/insights.api';

const insightKeys = {
  overview: (dayCount: PeriodDayCount) => ['insights', 'overview', dayCount] as const,
  tasks: ['insights', 'tasks'] as const,
};

export function useOverview(dayCount: PeriodDayCount) {
  return useQuery({
    queryKey: insightKeys.overview(dayCount),
    queryFn: () => getOverview(dayCount),
    placeholderData: keepPreviousData,
  });
}

/** It is always stale, so it reloads when the admin returns from doing a task. */
export function useAdminTasks() {
  return useQuery({ queryKey: insightKeys.tasks, queryFn: getAdminTasks, staleTime: 0 });
}
