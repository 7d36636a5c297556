import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { applyOpacity, type Tone } from '@/theme/colors';
import { useColors } from '@/theme/theme';
import { radii } from '@/theme/tokens';
import { MediaImage, type ImageMedia } from './MediaImage';

export interface ThumbnailProps {
  media: ImageMedia | null | undefined;
  /** Shown when there is no picture. */
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function Thumbnail({ media, icon, tone = 'accent', size = 52 }: ThumbnailProps) {
  const backgroundColor = applyOpacity(useColors()[tone]);
  const frame = { width: size, height: size, borderRadius: radii.control };
  return media ? (
    <MediaImage media={media} variant="thumbnail" style={frame} />
  ) : (
    <View style={[frame, { alignItems: 'center', justifyContent: 'center', backgroundColor }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.44)} />
    </View>
  );
}
