import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditEvent } from '@/api/audit.api';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { buildAuditQuery, type AuditFilters } from '../audit-filters';
import { AuditEventRow } from '../components/AuditEventRow';
import { AuditFilterBar } from '../components/AuditFilterBar';
import { useAuditEvents } from '../queries';

export function AdminAuditLogScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<AuditFilters>({});
  const eventsQuery = useAuditEvents(buildAuditQuery(filters));
  const hasFilters = Object.values(filters).some(Boolean);

  function renderEvent(event: AuditEvent, index: number) {
    const previousEvent = eventsQuery.data?.[index - 1];
    const isFirstOfDay = !previousEvent || !dayjs(event.createdAt).isSame(previousEvent.createdAt, 'day');
    return <AuditEventRow event={event} isFirstOfDay={isFirstOfDay} />;
  }

  return (
    <Screen header={<AdminHeader title={t('shell.adminSections.AdminAuditLog')} />}>
      <PagedList
        isGrouped
        query={eventsQuery}
        header={
          <AuditFilterBar filters={filters} onChange={(changes) => setFilters({ ...filters, ...changes })} />
        }
        renderItem={renderEvent}
        empty={
          hasFilters
            ? {
                icon: 'funnel',
                title: t('audit.noMatchTitle'),
                message: t('audit.noMatchMessage'),
                action: { label: t('audit.clearFilters'), onPress: () => setFilters({}) },
              }
            : { icon: 'receipt', title: t('audit.emptyTitle'), message: t('audit.emptyMessage') }
        }
      />
    </Screen>
  );
}
