import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/api/posts.api';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { CardsSkeleton } from '@/components/states/Skeleton';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSummary } from '@/features/shell/queries';
import { formatTimeAgo, joinCaption } from '@/lib/format';
import { MustReadChip } from '../components/MustReadChip';
import { queuePostViews } from '../post-views';
import { useMustReads } from '../queries';

function MustReadCard({ post }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Post', { postId: post.id })}>
      <Row gap="sm" justify="space-between" isWrapping>
        <MustReadChip isUrgent={Boolean(post.mustRead?.isUrgent)} />
        <Text variant="caption" tone="muted">
          {joinCaption([post.author.name, formatTimeAgo(post.publishedAt)])}
        </Text>
      </Row>
      <Column gap="xs">
        <Text variant="cardTitle">{post.title}</Text>
        {post.body ? (
          <Text tone="secondary" numberOfLines={2}>
            {post.body.replace(/\s+/g, ' ')}
          </Text>
        ) : null}
      </Column>
      <Text variant="label" tone="accent">
        {t('reach.mustRead.readAndConfirm')}
      </Text>
    </Card>
  );
}

export function MustReadsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaryQuery = useSummary();
  const mustReadsQuery = useMustReads(summaryQuery.data?.mustReadCount);
  return (
    <Screen header={<Header title={t('reach.mustRead.title')} />}>
      <PagedList
        query={mustReadsQuery}
        otherQueries={[summaryQuery]}
        renderItem={(post) => <MustReadCard post={post} />}
        onItemsSeen={(posts) =>
          queuePostViews(
            posts.map((post) => post.id),
            'seen',
          )
        }
        skeleton={<CardsSkeleton pictureHeight={0} />}
        empty={{
          icon: 'checkmark-done',
          title: t('reach.mustRead.emptyTitle'),
          message: t('reach.mustRead.emptyMessage'),
          action: { label: t('reach.mustRead.backToFeed'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
