import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '@/theme/tokens';
import { isVideoUpload, type Upload, type Uploads } from '../use-uploads';

export interface UploadTileProps {
  item: Upload;
  uploads: Uploads;
  isLarge?: boolean;
  style: StyleProp<ViewStyle>;
}

/** One picture or video of a form, with its progress, retry and remove controls. */
export function UploadTile({ item, uploads, isLarge, style }: UploadTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = item.file?.fileName ?? t('media.photo');
  const isVideo = isVideoUpload(item);

  return (
    <View style={[styles.tile, style]}>
      {item.file && !isVideo ? (
        <Image source={{ uri: item.file.uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        item.status === 'ready' &&
        item.media.blurhash && (
          <MediaImage
            media={item.media}
            variant={isLarge ? 'display' : 'thumbnail'}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
      {item.status === 'ready' && isVideo && (
        <View style={styles.videoBadge}>
          <Icon name="videocam" size={16} tone="onFill" />
        </View>
      )}
      {item.status === 'uploading' && (
        <View
          accessible
          role="progressbar"
          aria-label={name}
          aria-valuenow={item.percent}
          style={styles.overlay}
        >
          <Text variant="label" tone="onFill" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {t('common.percent', { value: item.percent })}
          </Text>
        </View>
      )}
      {item.status === 'failed' && (
        <View style={styles.overlay}>
          <IconButton
            icon="refresh"
            tone="onFill"
            label={t('media.retryUpload', { name })}
            onPress={() => uploads.retryItem(item)}
          />
        </View>
      )}
      <Touchable
        aria-label={t(item.status === 'uploading' ? 'media.cancelUpload' : 'media.removeItem', { name })}
        hitSlop={10}
        onPress={() => uploads.removeItem(item.key)}
        style={styles.removeButton}
      >
        <Icon name="close" size={16} tone="onFill" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    // Without a picture below it, the scrim would merge with the dark background.
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.scrim,
  },
  videoBadge: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.scrim },
  removeButton: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
