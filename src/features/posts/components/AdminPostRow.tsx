import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/api/posts.api';
import type { Tag } from '@/api/tags.api';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { formatAudience } from '@/features/content/audience';
import { formatTimeAgo, joinCaption } from '@/lib/format';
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
  const isPublished = post.status === 'published';
  const captionLines = [
    joinCaption([formatTimeAgo(post.publishedAt ?? post.createdAt), formatAudience(post, tags)]),
    isPublished &&
      joinCaption([
        t('posts.likeCount', { count: post.likeCount }),
        t('posts.commentCount', { count: post.commentCount }),
      ]),
  ];

  return (
    <ListRow
      leading={<Thumbnail media={post.media.find((media) => media.blurhash)} icon={TYPE_ICONS[post.type]} />}
      title={getPostLabel(post)}
      subtitle={captionLines.filter(Boolean).join('\n')}
      trailing={
        !isPublished && (
          <Chip
            tone={post.status === 'draft' ? 'warning' : 'secondary'}
            label={t(`content.statuses.${post.status}`)}
          />
        )
      }
      action={<PostMenu key={post.id} post={post} />}
      onPress={() => navigation.navigate('PostEditor', { postId: post.id })}
    />
  );
}
