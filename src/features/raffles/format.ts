import { t } from 'i18next';
import type { Raffle } from '@/api/raffles.api';
import { countDaysFromToday, formatDate, formatDateTime } from '@/lib/format';

type RaffleTimes = Pick<Raffle, 'status' | 'drawAt' | 'endedAt'>;

/** Returns, for example, "Draw in 3 days" or "Cancelled". */
export function formatRaffleStatus({ status, drawAt }: RaffleTimes): string {
  if (status !== 'open') {
    return t(`raffles.statuses.${status}`);
  }
  const dayCount = countDaysFromToday(drawAt);
  if (dayCount > 1) {
    return t('raffles.drawInDays', { count: dayCount });
  }
  return t(dayCount === 1 ? 'raffles.drawTomorrow' : 'raffles.drawToday');
}

/** Returns, for example, "Draw on 18 March, 12:00" or "Drawn on 18 March". */
export function formatRaffleDate({ status, drawAt, endedAt }: RaffleTimes): string {
  if (endedAt === null) {
    return t('raffles.drawOn', { date: formatDateTime(drawAt) });
  }
  return t(status === 'drawn' ? 'raffles.drawnOn' : 'raffles.cancelledOn', { date: formatDate(endedAt) });
}

export function formatEntryCount(entryCount: number): string {
  return entryCount === 0 ? t('raffles.noEntries') : t('raffles.entryCount', { count: entryCount });
}
