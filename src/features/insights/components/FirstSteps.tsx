import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AdminTasks } from '@/api/insights.api';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { calculatePercent } from '@/lib/percent';
import { useCurrentUser } from '@/stores/current-user';

export function WelcomeCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <Logo size={52} />
      <Text role="heading" variant="title">
        {t('insights.setup.title')}
      </Text>
      <Text tone="secondary">{t('insights.setup.message')}</Text>
    </Card>
  );
}

export function FirstSteps({ setup }: Pick<AdminTasks, 'setup'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canInvite = useCurrentUser().role === 'superadmin';

  const steps: (ListRowProps & { isDone: boolean })[] = [
    {
      isDone: setup.hasTags,
      icon: 'pricetags',
      title: t('insights.setup.tags'),
      subtitle: t('insights.setup.tagsHint'),
      onPress: () => navigation.navigate('TagEditor'),
    },
    {
      isDone: setup.hasInvitedMembers,
      icon: 'person-add',
      title: t('insights.setup.members'),
      subtitle: t(canInvite ? 'insights.setup.membersHint' : 'insights.setup.membersAdminHint'),
      onPress: canInvite ? () => navigation.navigate('InviteMember') : undefined,
    },
    {
      isDone: setup.hasPublishedPost,
      icon: 'newspaper',
      title: t('insights.setup.post'),
      subtitle: t('insights.setup.postHint'),
      onPress: () => navigation.navigate('PostEditor'),
    },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  const progressLabel = t('insights.setup.progress', { part: doneCount, total: steps.length });

  return (
    <>
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="section">
          {t('insights.setup.heading')}
        </Text>
        <Text variant="caption" tone="muted">
          {progressLabel}
        </Text>
      </Row>
      <ProgressBar tone="success" percent={calculatePercent(doneCount, steps.length)} label={progressLabel} />
      <RowGroup>
        {steps.map(({ isDone, ...step }) => (
          <ListRow
            key={step.icon}
            {...step}
            trailing={
              isDone ? <Chip tone="success" icon="checkmark" label={t('insights.setup.done')} /> : undefined
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
