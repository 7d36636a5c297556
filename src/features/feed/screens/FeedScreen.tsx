import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { CardsSkeleton } from '@/components/states/Skeleton';
import { PinnedPosts } from '@/features/reach/components/PinnedPosts';
import { queuePostViews } from '@/features/reach/post-views';
import { TabHeader } from '@/features/shell/components/MainHeader';
import { useCurrentUser } from '@/stores/current-user';
import { FeedCard } from '../components/FeedCard';
import { ShortcutRow } from '../components/ShortcutRow';
import type { FeedItem } from '../feed-cache';
import { useFeed, useFeedSummary } from '../queries';

function queueSeenPosts(items: FeedItem[]): void {
  const postIds = items.filter((item) => item.kind === 'post').map((post) => post.id);
  queuePostViews(postIds, 'seen');
}

export function FeedScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const feedQuery = useFeed();
  const { summaryQuery, summary } = useFeedSummary();
  const isSummaryUnavailable = !summary && summaryQuery.isError;
  const hasOpenRaffles = Boolean(summary?.openRaffleCount);
  const hasShortcuts =
    feedQuery.data && (feedQuery.data.length > 0 || hasOpenRaffles) && !isSummaryUnavailable;

  const emptyActionsByRole = {
    member: {
      label: t('feed.browseCourses'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Learn' }),
    },
    admin: { label: t('feed.writePost'), onPress: () => navigation.navigate('PostEditor') },
    // The Overview lists the first steps of a new company.
    superadmin: {
      label: t('feed.getStarted'),
      onPress: () => navigation.navigate('Admin', { screen: 'AdminOverview' }),
    },
  };

  return (
    <Screen header={<TabHeader title={t('shell.tabs.Feed')} />}>
      <PagedList
        query={feedQuery}
        otherQueries={[summaryQuery]}
        header={
          hasShortcuts && (
            <>
              <ShortcutRow summary={summary} items={feedQuery.data ?? []} />
              <PinnedPosts posts={summary?.pinnedPosts ?? []} />
            </>
          )
        }
        renderItem={(item) => <FeedCard item={item} />}
        getItemType={(item) => (item.kind === 'post' ? item.type : item.kind)}
        onItemsSeen={queueSeenPosts}
        skeleton={<CardsSkeleton />}
        empty={{
          icon: 'newspaper',
          title: t('feed.emptyTitle'),
          message: t('feed.emptyMessage'),
          action: emptyActionsByRole[role],
        }}
      />
    </Screen>
  );
}
