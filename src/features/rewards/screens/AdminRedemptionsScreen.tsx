import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { QueueStatus } from '@/api/rewards.api';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { CardsSkeleton } from '@/components/states/Skeleton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { ExportButton } from '@/features/exports/components/ExportButton';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { useSummary } from '@/features/shell/queries';
import { QueueCard } from '../components/QueueCard';
import { ReviewSheet } from '../components/ReviewSheet';
import { useRedemptionQueue } from '../queries';
import type { RewardSectionRoutes } from '../routes';
import { useReviewFlow } from '../use-review-flow';

const QUEUE_STATUSES: QueueStatus[] = ['pending', 'approved', 'closed'];

export function AdminRedemptionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<RewardSectionRoutes>>();
  const status = useRoute<RouteProp<RewardSectionRoutes>>().params?.status ?? 'pending';
  const queueQuery = useRedemptionQueue(status);
  const summaryQuery = useSummary();
  const reviewFlow = useReviewFlow();
  // The list is reloaded on each visit, so once it is complete its length is more recent than the summary's count.
  const listedCount = status === 'pending' && !queueQuery.hasNextPage ? queueQuery.data?.length : undefined;
  const pendingCount = listedCount ?? summaryQuery.data?.pendingRedemptionCount ?? 0;

  const options = QUEUE_STATUSES.map((value) => ({
    value,
    label:
      value === 'pending' && pendingCount > 0
        ? t('rewards.queue.pendingTab', { count: pendingCount })
        : t(`rewards.queue.tabs.${value}`),
  }));

  return (
    <Screen header={<AdminHeader title={t('shell.adminSections.AdminRedemptions')} />}>
      <PagedList
        query={queueQuery}
        otherQueries={[summaryQuery]}
        header={
          <Row gap="sm">
            <Column isFlexible>
              <SegmentedControl
                options={options}
                value={status}
                onChange={(value) => navigation.setParams({ status: value })}
              />
            </Column>
            <ExportButton source={{ kind: 'redemptions', filters: { status } }} />
          </Row>
        }
        renderItem={(redemption) => <QueueCard redemption={redemption} onReview={reviewFlow.open} />}
        skeleton={<CardsSkeleton cardCount={4} pictureHeight={0} />}
        empty={{
          icon: 'bag-check',
          title: t(`rewards.queue.emptyTitles.${status}`),
          message: t(`rewards.queue.emptyMessages.${status}`),
        }}
      />
      <ReviewSheet flow={reviewFlow} />
    </Screen>
  );
}
