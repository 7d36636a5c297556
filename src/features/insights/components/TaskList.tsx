import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AdminTasks } from '@/api/insights.api';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatTimeAgo } from '@/lib/format';

type Task = ListRowProps & { id: string; count: number };

function useOpenTasks(tasks: AdminTasks): Task[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { oldestPendingRedemptionAt } = tasks;

  const mustReadTasks = tasks.mustReads.map(({ postId, title, unconfirmedCount }): Task => ({
    id: postId,
    count: unconfirmedCount,
    icon: 'alert-circle',
    title,
    subtitle: t('insights.tasks.unconfirmed', { count: unconfirmedCount }),
    onPress: () => navigation.navigate('Confirmations', { postId }),
  }));
  const allTasks: Task[] = [
    {
      id: 'redemptions',
      count: tasks.pendingRedemptionCount,
      icon: 'bag-check',
      tone: 'warning',
      title: t('insights.tasks.redemptions', { count: tasks.pendingRedemptionCount }),
      subtitle: oldestPendingRedemptionAt
        ? t('insights.tasks.oldestRedemption', { time: formatTimeAgo(oldestPendingRedemptionAt) })
        : undefined,
      onPress: () =>
        navigation.navigate('Admin', { screen: 'AdminRedemptions', params: { status: 'pending' } }),
    },
    {
      id: 'deliveries',
      count: tasks.approvedRedemptionCount,
      icon: 'cube',
      tone: 'points',
      title: t('insights.tasks.deliveries', { count: tasks.approvedRedemptionCount }),
      subtitle: t('insights.tasks.deliveriesHint'),
      onPress: () =>
        navigation.navigate('Admin', { screen: 'AdminRedemptions', params: { status: 'approved' } }),
    },
    ...mustReadTasks,
    {
      id: 'reportedComments',
      count: tasks.reportedCommentCount,
      icon: 'flag',
      tone: 'danger',
      title: t('insights.tasks.reportedComments', { count: tasks.reportedCommentCount }),
      subtitle: t('insights.tasks.reportedCommentsHint'),
      onPress: () => navigation.navigate('Admin', { screen: 'AdminModeration' }),
    },
    {
      id: 'outOfStock',
      count: tasks.outOfStockItemCount,
      icon: 'gift',
      tone: 'like',
      title: t('insights.tasks.outOfStock', { count: tasks.outOfStockItemCount }),
      subtitle: t('insights.tasks.outOfStockHint'),
      onPress: () => navigation.navigate('Admin', { screen: 'AdminStoreItems' }),
    },
    {
      id: 'neverSignedIn',
      count: tasks.neverSignedInCount,
      icon: 'mail-unread',
      tone: 'success',
      title: t('insights.tasks.neverSignedIn', { count: tasks.neverSignedInCount }),
      subtitle: t('insights.tasks.neverSignedInHint'),
      onPress: () =>
        navigation.navigate('Admin', { screen: 'AdminMembers', params: { status: 'neverSignedIn' } }),
    },
  ];
  return allTasks.filter((task) => task.count > 0);
}

export interface TaskListProps {
  tasks: AdminTasks;
  isHiddenWhenEmpty?: boolean;
}

export function TaskList({ tasks, isHiddenWhenEmpty }: TaskListProps) {
  const { t } = useTranslation();
  const openTasks = useOpenTasks(tasks);
  if (openTasks.length === 0 && isHiddenWhenEmpty) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('insights.tasks.title')} />
      <RowGroup>
        {openTasks.length > 0 ? (
          openTasks.map((task) => <ListRow key={task.id} {...task} />)
        ) : (
          <ListRow
            icon="checkmark-circle"
            tone="success"
            title={t('insights.tasks.emptyTitle')}
            subtitle={t('insights.tasks.emptyMessage')}
          />
        )}
      </RowGroup>
    </>
  );
}
