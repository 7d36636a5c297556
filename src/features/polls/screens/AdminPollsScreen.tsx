import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PollFilter } from '@/api/polls.api';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { AdminPollCard } from '../components/AdminPollCard';
import { PollsSkeleton } from '../components/PollsSkeleton';
import { useAdminPolls } from '../queries';

const STATUSES: PollFilter[] = ['published', 'scheduled', 'draft', 'archived'];

export function AdminPollsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<PollFilter>('published');
  const pollsQuery = useAdminPolls(status);

  return (
    <Screen
      header={<AdminHeader title={t('shell.adminSections.AdminPolls')} />}
      footer={
        <Button icon="add" label={t('polls.newPoll')} onPress={() => navigation.navigate('PollEditor')} />
      }
    >
      <PagedList
        query={pollsQuery}
        header={
          <SegmentedControl
            options={STATUSES.map((value) => ({ value, label: t(`polls.filters.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(poll) => <AdminPollCard key={poll.id} poll={poll} />}
        skeleton={<PollsSkeleton cardCount={2} />}
        empty={{
          icon: 'stats-chart',
          title: t(`polls.empty.${status}.title`),
          message: t(`polls.empty.${status}.message`),
        }}
      />
    </Screen>
  );
}
