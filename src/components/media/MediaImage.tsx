import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { resolveMediaUrl, type Media, type MediaVariant } from '@/api/media.api';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/theme/theme';
import { MOTION_DURATION_MS } from '@/theme/tokens';
import { RetryTile } from './RetryTile';
import { useMediaLink } from './use-media-link';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;
const DEFAULT_ASPECT_RATIO = 16 / 9;

export type ImageMedia = Pick<Media, 'fileId' | 'url'> & {
  blurhash?: string | null;
  /** A copy on the phone, shown instead of the link. */
  localUri?: string | null;
};

export interface MediaImageProps {
  media: ImageMedia;
  variant?: MediaVariant;
  contentFit?: ImageContentFit;
  /** Describes the picture, or what `onPress` does. Without it the picture is decorative. */
  label?: string;
  onPress?: () => void;
  /** For a sharper copy above a picture that is already shown: a failure shows no retry tile. */
  isOverlay?: boolean;
  /** Must give the picture its size, so that nothing moves when it loads. */
  style?: StyleProp<ViewStyle>;
}

/** Returns the picture's aspect ratio, limited to what fits a card. */
export function getAspectRatio({ width, height }: Pick<Media, 'width' | 'height'>): number {
  return width && height
    ? Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO)
    : DEFAULT_ASPECT_RATIO;
}

function LinkedImage({
  media,
  variant = 'display',
  contentFit = 'cover',
  label,
  onPress,
  isOverlay,
  style,
}: MediaImageProps) {
  const colors = useColors();
  const link = useMediaLink(media.fileId, media.url);
  const frameStyle = [styles.frame, contentFit === 'cover' && { backgroundColor: colors.track }, style];

  if (link.hasFailed) {
    return isOverlay ? null : (
      <View style={[frameStyle, variant !== 'thumbnail' && styles.transparent]}>
        <RetryTile isCompact={variant === 'thumbnail'} onRetry={link.retry} />
      </View>
    );
  }

  const Frame = onPress ? Touchable : View;
  return (
    <Frame aria-label={onPress && label} onPress={onPress && (() => onPress())} style={frameStyle}>
      <Image
        key={link.attemptCount}
        // The cache key outlives the link's signature.
        source={
          media.localUri
            ? { uri: media.localUri }
            : { uri: resolveMediaUrl(link.url, variant), cacheKey: `${media.fileId}.${variant}` }
        }
        placeholder={media.blurhash ? { blurhash: media.blurhash } : undefined}
        placeholderContentFit={contentFit}
        contentFit={contentFit}
        transition={MOTION_DURATION_MS}
        accessible={Boolean(label) && !onPress}
        accessibilityLabel={onPress ? '' : (label ?? '')}
        onError={link.handleError}
        style={StyleSheet.absoluteFill}
      />
    </Frame>
  );
}

/** Shows an image, or a video's poster, with its placeholder, link renewal and retry tile. */
export function MediaImage(props: MediaImageProps) {
  // A recycled list cell must not keep the previous file's link.
  return <LinkedImage key={props.media.fileId} {...props} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  transparent: { backgroundColor: 'transparent' },
});
