import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '@/api/posts.api';
import { getAspectRatio } from '@/components/media/MediaImage';
import { VideoPoster } from '@/components/media/VideoPoster';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MustReadChip } from '@/features/reach/components/MustReadChip';
import { findYoutubeVideoId } from '@/lib/youtube';
import { useCurrentUser } from '@/stores/current-user';
import { spacing } from '@/theme/tokens';
import { findExcerpt } from '../post-content';
import { LinkPreview } from './LinkPreview';
import { PostAuthor } from './PostAuthor';
import { PostMenu } from './PostMenu';
import { PostPhotos } from './PostPhotos';
import { PostReactions } from './PostReactions';

interface CardPartProps {
  post: Post;
  onOpen: () => void;
}

function CardText({ post, onOpen }: CardPartProps) {
  const { t } = useTranslation();
  const excerpt = findExcerpt(post.body);
  const isConfirmationDue = post.mustRead?.isConfirmed === false;
  if (!post.title && !post.body) {
    return null;
  }
  return (
    <Touchable onPress={onOpen} style={[styles.text, post.type === 'text' && styles.lastText]}>
      {post.mustRead && (
        <Row>
          <MustReadChip {...post.mustRead} />
        </Row>
      )}
      {post.title ? <Text variant="cardTitle">{post.title}</Text> : null}
      {post.body ? <Text>{excerpt === undefined ? post.body : `${excerpt}…`}</Text> : null}
      {(excerpt !== undefined || isConfirmationDue) && (
        <Text variant="label" tone="accent">
          {t(isConfirmationDue ? 'reach.mustRead.readAndConfirm' : 'posts.readMore')}
        </Text>
      )}
    </Touchable>
  );
}

/** A video plays only on the post's own screen, so that the list holds no player. */
function CardMedia({ post, onOpen, onPlay }: CardPartProps & { onPlay: () => void }) {
  const [firstMedia] = post.media;
  if (post.linkUrl) {
    const video = findYoutubeVideoId(post.linkUrl) && (
      <VideoPoster media={firstMedia} onPlay={onPlay} style={styles.youtubePoster} />
    );
    return (
      <LinkPreview
        url={post.linkUrl}
        title={post.linkTitle}
        image={firstMedia}
        video={video}
        style={styles.inset}
      />
    );
  }
  if (firstMedia?.kind === 'video') {
    return (
      <VideoPoster media={firstMedia} onPlay={onPlay} style={{ aspectRatio: getAspectRatio(firstMedia) }} />
    );
  }
  return <PostPhotos images={post.media} onOpen={onOpen} />;
}

export function PostCard({ post }: { post: Post }) {
  const navigation = useNavigation();
  const user = useCurrentUser();

  function openPost() {
    navigation.navigate('Post', { postId: post.id });
  }

  return (
    <Card isFlush>
      <View role="article">
        <Row gap="none" style={styles.header}>
          <Touchable onPress={openPost} style={styles.author}>
            <PostAuthor post={post} knownTags={user.tags} />
          </Touchable>
          {user.role !== 'member' && <PostMenu key={post.id} post={post} />}
        </Row>
        <CardText post={post} onOpen={openPost} />
        <CardMedia
          post={post}
          onOpen={openPost}
          onPlay={() => navigation.navigate('Post', { postId: post.id, shouldAutoplay: true })}
        />
        <PostReactions key={post.id} post={post} onComment={openPost} style={styles.reactions} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: spacing.xs },
  author: { flex: 1, padding: spacing.lg, paddingBottom: spacing.md },
  text: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  lastText: { paddingBottom: 0 },
  inset: { marginHorizontal: spacing.lg },
  youtubePoster: { aspectRatio: 16 / 9 },
  reactions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
