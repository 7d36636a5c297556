import { useTranslation } from 'react-i18next';
import type { Post } from '@/api/posts.api';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { getShownData, QueryState } from '@/components/states/QueryState';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatAudience } from '@/features/content/audience';
import { getPostLabel } from '@/features/posts/post-content';
import { useTags } from '@/features/tags/queries';
import { formatTimeAgo, joinCaption } from '@/lib/format';
import type { ScreenProps } from '@/lib/screen-types';
import { radii } from '@/theme/tokens';
import { PostStatusChips } from '../components/PostStatusChips';
import { ReachByTag } from '../components/ReachByTag';
import { ConfirmationTotal, ReachTotals } from '../components/ReachTotals';
import { hasPeopleToRemind, ReminderButton } from '../components/ReminderButton';
import { useReachReport } from '../queries';

function ReportSkeleton() {
  const metricBlock = (
    <Column isFlexible>
      <SkeletonBlock height={112} radius={radii.card} />
    </Column>
  );
  return (
    <Skeleton>
      <SkeletonBlock width="60%" height={18} />
      <SkeletonBlock width="45%" height={10} />
      <Row>
        {metricBlock}
        {metricBlock}
      </Row>
      <Row>
        {metricBlock}
        {metricBlock}
      </Row>
      <SkeletonBlock height={220} radius={radii.card} />
    </Skeleton>
  );
}

function PostHeading({ post, audienceCount }: { post: Post; audienceCount: number }) {
  const { t } = useTranslation();
  const { data: tags } = useTags();
  return (
    <Column gap="xs">
      <Text role="heading" variant="section" numberOfLines={3}>
        {getPostLabel(post)}
      </Text>
      <Text variant="caption" tone="muted">
        {joinCaption([
          post.publishedAt && formatTimeAgo(post.publishedAt),
          formatAudience(post, tags),
          t('content.reach', { count: audienceCount }),
        ])}
      </Text>
      <PostStatusChips post={post} />
    </Column>
  );
}

export function PostReachScreen({ route }: ScreenProps<'PostReach'>) {
  const { postId } = route.params;
  const { t } = useTranslation();
  const reportQuery = useReachReport(postId);
  const shownReport = getShownData(reportQuery);

  return (
    <Screen
      header={<Header title={t('reach.report.title')} />}
      footer={shownReport && hasPeopleToRemind(shownReport) && <ReminderButton report={shownReport} />}
    >
      <ScrollContent queries={[reportQuery]}>
        <QueryState query={reportQuery} skeleton={<ReportSkeleton />}>
          {(report) => (
            <>
              <PostHeading post={report.post} audienceCount={report.total.audienceCount} />
              {report.post.mustRead && <ConfirmationTotal postId={postId} total={report.total} />}
              <ReachTotals total={report.total} />
              <ReachByTag report={report} />
              <Text variant="caption" tone="muted">
                {t('reach.report.footnote')}
              </Text>
            </>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
