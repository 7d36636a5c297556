import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Media } from '@/api/media.api';
import { getAspectRatio, MediaImage } from '@/components/media/MediaImage';
import { Pager } from '@/components/media/Pager';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { createThemedStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

export interface PostPhotosProps {
  images: Media[];
  onOpen: (index: number) => void;
  style?: StyleProp<ViewStyle>;
}

function Carousel({ images, onOpen }: PostPhotosProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [currentIndex, setCurrentIndex] = useState(0);
  const total = images.length;
  return (
    <>
      <Pager
        items={images}
        onIndexChange={setCurrentIndex}
        renderPage={(image, index) => (
          <MediaImage
            media={image}
            label={t('media.photoPosition', { position: index + 1, total })}
            onPress={() => onOpen(index)}
            style={StyleSheet.absoluteFill}
          />
        )}
        style={StyleSheet.absoluteFill}
      />
      <Chip
        tone="onFill"
        label={t('media.position', { position: currentIndex + 1, total })}
        style={styles.position}
      />
      <Row aria-hidden gap="xs" justify="center" style={styles.dots}>
        {images.map(({ fileId }, index) => (
          <View key={fileId} style={[styles.dot, index === currentIndex && styles.currentDot]} />
        ))}
      </Row>
    </>
  );
}

/** One photo, or a carousel in the shape of its first photo. */
export function PostPhotos({ images, onOpen, style }: PostPhotosProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [firstImage] = images;
  if (!firstImage) {
    return null;
  }
  return (
    <View style={[styles.frame, { aspectRatio: getAspectRatio(firstImage) }, style]}>
      {images.length > 1 ? (
        // A recycled cell, or an edited post, starts at the first photo again.
        <Carousel key={images.map(({ fileId }) => fileId).join()} images={images} onOpen={onOpen} />
      ) : (
        <MediaImage
          media={firstImage}
          label={t('media.openPhoto')}
          onPress={() => onOpen(0)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  position: { position: 'absolute', top: spacing.md, right: spacing.md, pointerEvents: 'none' },
  dots: { position: 'absolute', left: 0, right: 0, bottom: spacing.sm, pointerEvents: 'none' },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.onFill, opacity: 0.5 },
  currentDot: { width: 16, opacity: 1 },
}));
