import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MemberImport } from '@/api/imports.api';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StaleDataBanner } from '@/components/states/StaleDataBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { IconCircle } from '@/components/ui/IconCircle';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDateTime, joinCaption } from '@/lib/format';
import { OUTCOME_APPEARANCE } from '../descriptions';
import { useInviteImportedMembers, type useImport } from '../queries';
import { CountRow } from './CountRow';
import { InvitationCard } from './InvitationCard';
import { PendingRequestCard } from './PendingRequestCard';

export interface ImportResultProps {
  memberImport: MemberImport;
  query: ReturnType<typeof useImport>;
}

function StatusCard({ memberImport }: Pick<ImportResultProps, 'memberImport'>) {
  const { t } = useTranslation();
  const { status, fileName, createdAt, completedStepCount, totalStepCount } = memberImport;
  const isCompleted = status === 'completed';
  const title = t(isCompleted ? 'imports.result.completed' : 'imports.result.applying');
  return (
    <Card>
      <Column gap="sm" align="center">
        <IconCircle
          name={isCompleted ? 'checkmark' : 'sync'}
          tone={isCompleted ? 'success' : 'accent'}
          size={64}
        />
        <Text role="heading" aria-live="polite" variant="title" isCentered>
          {title}
        </Text>
        <Text variant="caption" tone="muted" isCentered>
          {joinCaption([fileName, formatDateTime(createdAt)])}
        </Text>
      </Column>
      {!isCompleted && (
        <>
          <ProgressBar percent={(completedStepCount / Math.max(totalStepCount, 1)) * 100} label={title} />
          <Text tone="secondary" isCentered>
            {t('imports.result.progress', { completedStepCount, totalStepCount })}
          </Text>
        </>
      )}
    </Card>
  );
}

/** A confirmed import: its progress, then its result and the invitation step. */
export function ImportResult({ memberImport, query }: ImportResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: importId, preview, uninvitedCount, invitationsPerMinute, expiresAt } = memberImport;
  const inviteMutation = useInviteImportedMembers(importId);

  async function inviteMembers(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('imports.invitations.confirmTitle', { count: uninvitedCount }),
      message: t('imports.invitations.confirmMessage', {
        count: Math.ceil(uninvitedCount / invitationsPerMinute),
      }),
      confirmLabel: t('imports.invitations.send'),
    });
    if (isConfirmed) {
      inviteMutation.submitRequest();
    }
  }

  return (
    <Screen
      header={<Header title={t('imports.result.title')} />}
      footer={
        inviteMutation.isPending ? (
          <PendingRequestCard title={t('imports.pending.invite')} />
        ) : (
          uninvitedCount > 0 && (
            <Button
              icon="mail"
              label={t('imports.invitations.invite', { count: uninvitedCount })}
              onPress={inviteMembers}
            />
          )
        )
      }
    >
      <ScrollContent queries={[query]}>
        <StaleDataBanner error={query.error} savedAt={query.dataUpdatedAt} />
        <StatusCard memberImport={memberImport} />
        <InvitationCard memberImport={memberImport} />
        <RowGroup>
          <CountRow
            {...OUTCOME_APPEARANCE.create}
            title={t('imports.result.created')}
            count={memberImport.createdCount}
          />
          <CountRow
            {...OUTCOME_APPEARANCE.update}
            title={t('imports.result.updated')}
            count={memberImport.updatedCount}
          />
          <CountRow
            icon="person-remove"
            tone="warning"
            title={t('imports.result.deactivated')}
            count={memberImport.deactivatedCount}
          />
          {preview.rowCounts.invalid > 0 && (
            <CountRow
              {...OUTCOME_APPEARANCE.invalid}
              title={t('imports.result.skipped')}
              subtitle={t('imports.result.skippedSubtitle')}
              count={preview.rowCounts.invalid}
              onPress={
                expiresAt
                  ? () => navigation.navigate('ImportRows', { importId, outcome: 'invalid' })
                  : undefined
              }
            />
          )}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
