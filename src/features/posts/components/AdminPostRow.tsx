import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Post } from '@/api/posts.api';
import type { Tag } from '@/api/tags.api';
import { Thumbnail } from '@/components/media/Thumbnail';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatAudience } from '@/features/content/audience';
import { PostStatusChips } from '@/features/reach/components/PostStatusChips';
import { formatDateTime, formatTimeAgo, joinCaption } from '@/lib/format';
import { useIsTextLarge } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';
import { getPostLabel } from '../post-content';
import { PostMenu } from './PostMenu';

const TYPE_ICONS: Record<Post['type'], IconName> = {
  text: 'document-text',
  photo: 'image',
  carousel: 'images',
  video: 'videocam',
  link: 'link',
};

export function AdminPostRow({ post, tags }: { post: Post; tags: Tag[] | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const time = post.schedule
    ? formatDateTime(post.schedule.publishAt)
    : formatTimeAgo(post.publishedAt ?? post.createdAt);
  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('PostEditor', { postId: post.id })}
        style={styles.content}
      >
        {!isTextLarge && (
          <Thumbnail media={post.media.find((media) => media.blurhash)} icon={TYPE_ICONS[post.type]} />
        )}
        <Column gap="none" isFlexible>
          <Text variant="label" numberOfLines={isTextLarge ? 4 : 2}>
            {getPostLabel(post)}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {joinCaption([time, formatAudience(post, tags)])}
          </Text>
          {post.status === 'published' && (
            <Text variant="caption" tone="muted">
              {joinCaption([
                t('posts.likeCount', { count: post.likeCount }),
                t('posts.commentCount', { count: post.commentCount }),
              ])}
            </Text>
          )}
          <PostStatusChips post={post} />
        </Column>
      </Touchable>
      <PostMenu key={post.id} post={post} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
});
