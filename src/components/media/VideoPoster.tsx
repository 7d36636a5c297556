import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useColors } from '@/theme/theme';
import { MediaImage, type ImageMedia } from './MediaImage';

export interface VideoPosterProps {
  /** The video, or a picture for it. Without a `blurhash` it has no poster, and the hero gradient is shown. */
  media: ImageMedia | undefined;
  onPlay: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A video before playback. Lists show only this, so that at most one player exists. */
export function VideoPoster({ media, onPlay, style }: VideoPosterProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.frame, style]}>
      {media?.blurhash ? (
        <MediaImage media={media} style={StyleSheet.absoluteFill} />
      ) : (
        <LinearGradient
          colors={[colors.heroStart, colors.heroEnd]}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <IconButton
        variant="overlay"
        icon="play"
        label={t('media.play')}
        onPress={onPlay}
        style={styles.playButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  playButton: { width: 64, height: 64, paddingLeft: 3 },
});
