import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FileItem } from '@/api/files.api';
import { useScreenInsets } from '@/components/layout/screen-insets';
import { useRefreshControl } from '@/components/layout/use-refresh';
import { MediaImage } from '@/components/media/MediaImage';
import { StaleDataBanner } from '@/components/states/StaleDataBanner';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/lib/format';
import { radii, spacing } from '@/theme/tokens';
import { formatGalleryCaption } from './GalleryCard';

const COLUMN_COUNT = 3;
// Each cell carries half of the gap between pictures.
const CELL_PADDING = 3;

export function GalleryGrid({ gallery, query }: { gallery: FileItem; query: UseQueryResult<FileItem> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useScreenInsets();
  const images = gallery.media;

  return (
    <FlashList
      data={images}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ fileId }) => fileId}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          <MediaImage
            media={item}
            variant="thumbnail"
            label={t('media.photoPosition', { position: index + 1, total: images.length })}
            onPress={() => navigation.navigate('ImageViewer', { images, initialIndex: index })}
            style={styles.image}
          />
        </View>
      )}
      ListHeaderComponent={
        <Column style={styles.header}>
          <StaleDataBanner error={query.error} savedAt={query.dataUpdatedAt} />
          <Column gap="xs">
            <Text role="heading" variant="title">
              {gallery.title}
            </Text>
            <Text variant="caption" tone="muted">
              {joinCaption([gallery.directoryName, formatGalleryCaption(gallery)])}
            </Text>
          </Column>
        </Column>
      }
      refreshControl={useRefreshControl([query])}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg - CELL_PADDING,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CELL_PADDING, paddingTop: spacing.xs, paddingBottom: spacing.md },
  cell: { padding: CELL_PADDING },
  image: { aspectRatio: 1, borderRadius: radii.control },
});
