import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MediaVideo } from '@/components/media/MediaVideo';
import { YoutubeVideo } from '@/components/media/YoutubeVideo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MustReadChip } from '@/features/reach/components/MustReadChip';
import { findYoutubeVideoId } from '@/lib/youtube';
import { radii } from '@/theme/tokens';
import type { PostContent } from '../post-content';
import { LinkPreview } from './LinkPreview';
import { LinkedText } from './LinkedText';
import { PostAuthor, type PostAuthorProps } from './PostAuthor';
import { PostPhotos } from './PostPhotos';

interface DetailMediaProps {
  post: PostContent;
  shouldAutoplay?: boolean;
}

function DetailMedia({ post: { media, linkUrl, linkTitle }, shouldAutoplay }: DetailMediaProps) {
  const navigation = useNavigation();
  const [firstMedia] = media;
  if (linkUrl) {
    const videoId = findYoutubeVideoId(linkUrl);
    const video = videoId && (
      <YoutubeVideo videoId={videoId} poster={firstMedia} shouldAutoplay={shouldAutoplay} />
    );
    return <LinkPreview url={linkUrl} title={linkTitle} image={firstMedia} video={video} />;
  }
  if (firstMedia?.kind === 'video') {
    return <MediaVideo media={firstMedia} shouldAutoplay={shouldAutoplay} style={styles.media} />;
  }
  return (
    <PostPhotos
      images={media}
      onOpen={(initialIndex) => navigation.navigate('ImageViewer', { images: media, initialIndex })}
      style={styles.media}
    />
  );
}

export interface PostDetailProps extends DetailMediaProps, PostAuthorProps {
  menu?: ReactNode;
}

/** A whole post, with its player or photo viewer. */
export function PostDetail({ post, knownTags, shouldAutoplay, menu }: PostDetailProps) {
  return (
    <Column>
      <Row gap="none">
        <Column isFlexible>
          <PostAuthor post={post} knownTags={knownTags} />
        </Column>
        {menu}
      </Row>
      <DetailMedia post={post} shouldAutoplay={shouldAutoplay} />
      {post.mustRead && (
        <Row>
          <MustReadChip {...post.mustRead} />
        </Row>
      )}
      {post.title ? (
        <Text selectable role="heading" variant="section">
          {post.title}
        </Text>
      ) : null}
      {post.body ? <LinkedText text={post.body} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ media: { borderRadius: radii.card } });
