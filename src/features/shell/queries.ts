import { useQuery } from '@tanstack/react-query';
import { getSummary } from '@/api/summary.api';

export const summaryKeys = { all: ['summary'] as const };

/** The balance and the badge counts. Every successful write updates it, so no feature has to. */
export function useSummary() {
  return useQuery({ queryKey: summaryKeys.all, queryFn: getSummary });
}
