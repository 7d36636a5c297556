import { listAuditEvents, type AuditEventsQuery } from '@/api/audit.api';
import { usePagedQuery } from '@/api/use-paged-query';

const auditKeys = { list: (query: AuditEventsQuery) => ['audit', 'list', query] as const };

/** Almost every admin write adds an entry, so the list counts as stale at once and reloads on each visit. */
export function useAuditEvents(query: AuditEventsQuery) {
  return usePagedQuery({
    queryKey: auditKeys.list(query),
    getPage: (cursor) => listAuditEvents({ ...query, cursor }),
    staleTime: 0,
  });
}
