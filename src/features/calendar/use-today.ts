import dayjs from 'dayjs';
import { useHasPassed } from '@/lib/use-has-passed';
import { formatIsoDate } from './agenda';

/** Returns today's date as YYYY-MM-DD, and renders again after midnight. */
export function useToday(): string {
  useHasPassed(dayjs().add(1, 'day').startOf('day').toISOString());
  return formatIsoDate();
}
