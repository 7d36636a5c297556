import { t } from 'i18next';
import type { Poll } from '@/api/polls.api';
import { countDaysFromToday, formatDate, formatDateParts, formatTime } from '@/lib/format';

const DAYS_PER_WEEK = 7;

export function formatClosingTime({ closesAt, isClosed }: Pick<Poll, 'closesAt' | 'isClosed'>): string {
  if (isClosed) {
    return t('polls.closedAt', { date: formatDate(closesAt) });
  }
  const dayCount = countDaysFromToday(closesAt);
  const time = formatTime(closesAt);
  if (dayCount === 0 || dayCount === 1) {
    return t(dayCount === 0 ? 'polls.closesToday' : 'polls.closesTomorrow', { time });
  }
  const isThisWeek = dayCount > 1 && dayCount < DAYS_PER_WEEK;
  const date = isThisWeek ? formatDateParts(closesAt, { weekday: 'long' }) : formatDate(closesAt);
  return t('polls.closesOn', { date, time });
}

export function formatVoteCount(voteCount: number): string {
  return voteCount === 0 ? t('polls.noVotes') : t('polls.voteCount', { count: voteCount });
}
