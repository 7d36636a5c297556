import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { CardsSkeleton } from '@/components/states/Skeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { useSummary } from '@/features/shell/queries';
import { useReportedComments } from '../admin-queries';
import { ReportedCommentCard } from '../components/ReportedCommentCard';

export function AdminModerationScreen() {
  const { t } = useTranslation();
  const queueQuery = useReportedComments();
  const summaryQuery = useSummary();
  const loadedCount = queueQuery.data?.length ?? 0;
  const count = queueQuery.hasNextPage
    ? Math.max(summaryQuery.data?.reportedCommentCount ?? 0, loadedCount)
    : loadedCount;

  return (
    <Screen header={<AdminHeader title={t('shell.adminSections.AdminModeration')} />}>
      <PagedList
        query={queueQuery}
        otherQueries={[summaryQuery]}
        header={count > 0 && <SectionHeader title={t('moderation.queue.waiting', { count })} />}
        renderItem={(item) => <ReportedCommentCard key={item.id} item={item} />}
        skeleton={<CardsSkeleton />}
        empty={{
          icon: 'shield-checkmark',
          tone: 'success',
          title: t('moderation.queue.emptyTitle'),
          message: t('moderation.queue.emptyMessage'),
        }}
      />
    </Screen>
  );
}
