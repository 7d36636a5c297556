import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import type { FileItem } from '@/api/files.api';
import { MediaImage } from '@/components/media/MediaImage';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { formatDay, joinCaption } from '@/lib/format';

export function formatGalleryCaption({ fileCount, uploadedAt }: FileItem): string {
  return joinCaption([t('files.photoCount', { count: fileCount }), formatDay(uploadedAt)]);
}

export function GalleryCard({ gallery }: { gallery: FileItem }) {
  const navigation = useNavigation();
  return (
    <Card isFlush onPress={() => navigation.navigate('Gallery', { fileItemId: gallery.id })}>
      <Row style={styles.previews}>
        {gallery.media.map((media) => (
          <MediaImage
            key={media.fileId}
            media={media}
            variant={gallery.media.length > 1 ? 'thumbnail' : 'display'}
            style={styles.preview}
          />
        ))}
      </Row>
      <ListRow title={gallery.title} subtitle={formatGalleryCaption(gallery)} />
    </Card>
  );
}

export function GalleryRow({ gallery }: { gallery: FileItem }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Thumbnail media={gallery.media[0]} icon="images" size={40} />}
      title={gallery.title}
      subtitle={formatGalleryCaption(gallery)}
      onPress={() => navigation.navigate('Gallery', { fileItemId: gallery.id })}
    />
  );
}

const styles = StyleSheet.create({
  previews: { gap: 2 },
  preview: { flex: 1, height: 100 },
});
