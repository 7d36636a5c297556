import dayjs from 'dayjs';
import { t } from 'i18next';
import type { AuditCategory, AuditEventsQuery } from '@/api/audit.api';
import { formatDate } from '@/lib/format';

/** The starts of the first and the last day in the phone's time zone. Both days are included. */
export interface Period {
  startDay?: Date;
  endDay?: Date;
}

export interface AuditFilters extends Period {
  category?: AuditCategory;
  person?: { id: string; name: string };
}

export function buildAuditQuery({ category, person, startDay, endDay }: AuditFilters): AuditEventsQuery {
  return {
    category,
    userId: person?.id,
    startAt: startDay?.toISOString(),
    endAt: endDay && dayjs(endDay).add(1, 'day').toISOString(),
  };
}

export function formatPeriod({ startDay, endDay }: Period): string {
  const start = startDay && formatDate(startDay);
  const end = endDay && formatDate(endDay);
  if (start && end) {
    return start === end ? start : t('audit.period.range', { start, end });
  }
  if (start) {
    return t('audit.period.since', { start });
  }
  return end ? t('audit.period.until', { end }) : t('audit.period.any');
}
