import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Lesson } from '@/api/courses.api';
import type { Media } from '@/api/media.api';
import { getAspectRatio, MediaImage } from '@/components/media/MediaImage';
import { MediaVideo } from '@/components/media/MediaVideo';
import { YoutubeVideo } from '@/components/media/YoutubeVideo';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/lib/network';
import { findYoutubeVideoId } from '@/lib/youtube';
import { radii, spacing } from '@/theme/tokens';
import { LessonMarkdown } from './LessonMarkdown';

export interface LessonContentProps {
  lesson: Omit<Lesson, 'id'>;
  /** Shown instead of a YouTube video until it is started. */
  youtubePoster?: Media;
}

function LessonImage({ media, title }: { media: Media; title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openViewer = () => navigation.navigate('ImageViewer', { images: [media] });
  return (
    <View>
      <MediaImage
        media={media}
        contentFit="contain"
        label={title}
        onPress={openViewer}
        style={[styles.media, { aspectRatio: getAspectRatio(media) }]}
      />
      <IconButton
        variant="overlay"
        icon="expand"
        label={t('courses.lesson.zoom')}
        onPress={openViewer}
        style={styles.zoomButton}
      />
    </View>
  );
}

export function LessonContent({
  lesson: { title, kind, content, media, youtubeUrl },
  youtubePoster,
}: LessonContentProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const youtubeVideoId = findYoutubeVideoId(youtubeUrl ?? '');
  return (
    <Column gap="lg">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {kind === 'image' && media && <LessonImage media={media} title={title} />}
      {kind === 'video' && media && <MediaVideo media={media} style={styles.media} />}
      {kind === 'video' && youtubeVideoId ? (
        <YoutubeVideo videoId={youtubeVideoId} poster={youtubePoster} style={styles.media} />
      ) : null}
      {kind === 'video' && isOffline && (
        <Notice icon="videocam-off" message={t('courses.lesson.videoOffline')} />
      )}
      {content ? <LessonMarkdown text={content} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  media: { borderRadius: radii.card },
  zoomButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
