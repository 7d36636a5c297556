import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Media } from '@/api/media.api';
import { MediaImage, type MediaImageProps } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/theme/theme';

export interface StoreItemPictureProps extends Pick<MediaImageProps, 'label' | 'onPress'> {
  image: Media | null;
  style: StyleProp<ViewStyle>;
}

/** An item's picture, or a gift on the hero gradient when it has none. */
export function StoreItemPicture({ image, style, ...imageProps }: StoreItemPictureProps) {
  const colors = useColors();
  if (image) {
    return <MediaImage media={image} style={style} {...imageProps} />;
  }
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={[styles.fallback, style]}>
      <Icon name="gift" size={56} tone="onFill" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ fallback: { alignItems: 'center', justifyContent: 'center' } });
