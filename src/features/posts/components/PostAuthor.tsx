import type { Tag } from '@/api/tags.api';
import { Avatar } from '@/components/media/Avatar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatAudience } from '@/features/content/audience';
import { joinCaption } from '@/lib/format';
import type { PostContent } from '../post-content';
import { useTimeAgo } from '../use-time-ago';

export interface PostAuthorProps {
  post: PostContent;
  /** The tags whose names the reader may see. */
  knownTags: Tag[] | undefined;
}

export function PostAuthor({ post, knownTags }: PostAuthorProps) {
  const timeAgo = useTimeAgo(post.publishedAt);
  return (
    <Row>
      <Avatar person={post.author} />
      <Column gap="none" isFlexible>
        <Text variant="label" numberOfLines={2}>
          {post.author.name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {joinCaption([timeAgo, formatAudience(post, knownTags)])}
        </Text>
      </Column>
    </Row>
  );
}
