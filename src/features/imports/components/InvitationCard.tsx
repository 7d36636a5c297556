import { useTranslation } from 'react-i18next';
import type { MemberImport } from '@/api/imports.api';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatDateTime } from '@/lib/format';
import { useHasPassed } from '@/lib/use-has-passed';

function QueuedInvitationsRow({ lastInvitationAt }: { lastInvitationAt: string }) {
  const { t } = useTranslation();
  const state = useHasPassed(lastInvitationAt) ? 'released' : 'queued';
  return (
    <ListRow
      icon="paper-plane"
      tone="success"
      title={t(`imports.invitations.${state}.title`)}
      subtitle={t(`imports.invitations.${state}.subtitle`, { time: formatDateTime(lastInvitationAt) })}
    />
  );
}

export function InvitationCard({ memberImport }: { memberImport: MemberImport }) {
  const { t } = useTranslation();
  const { uninvitedCount, invitationsPerMinute, lastInvitationAt } = memberImport;
  if (uninvitedCount === 0 && !lastInvitationAt) {
    return null;
  }
  return (
    <RowGroup>
      {uninvitedCount > 0 && (
        <ListRow
          icon="mail"
          tone="warning"
          title={t('imports.invitations.waiting', { count: uninvitedCount })}
          subtitle={t('imports.invitations.rate', { count: invitationsPerMinute })}
        />
      )}
      {lastInvitationAt ? <QueuedInvitationsRow lastInvitationAt={lastInvitationAt} /> : null}
    </RowGroup>
  );
}
