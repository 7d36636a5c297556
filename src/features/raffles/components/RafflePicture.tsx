import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Raffle } from '@/api/raffles.api';
import { MediaImage, type MediaImageProps } from '@/components/media/MediaImage';
import { Chip } from '@/components/ui/Chip';
import { IconCircle } from '@/components/ui/IconCircle';
import { useColors } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { formatRaffleStatus } from '../format';

export interface RafflePictureProps extends Pick<MediaImageProps, 'label' | 'onPress'> {
  raffle: Raffle;
  /** Must give the picture its size. */
  style: StyleProp<ViewStyle>;
}

/** The prize's picture, or the hero gradient without one, under the raffle's status. */
export function RafflePicture({ raffle, style, ...imageProps }: RafflePictureProps) {
  const colors = useColors();
  return (
    <View style={[styles.frame, style]}>
      {raffle.image ? (
        <MediaImage media={raffle.image} style={StyleSheet.absoluteFill} {...imageProps} />
      ) : (
        <LinearGradient
          colors={[colors.heroStart, colors.heroEnd]}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        >
          <IconCircle name="gift" tone="onFill" size={96} />
        </LinearGradient>
      )}
      <Chip tone="onFill" label={formatRaffleStatus(raffle)} style={styles.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  gradient: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  status: { position: 'absolute', top: spacing.md, right: spacing.md, pointerEvents: 'none' },
});
