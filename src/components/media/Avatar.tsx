import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { resolveMediaUrl } from '@/api/media.api';
import type { Schemas } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { getInitials } from '@/lib/text';
import { AVATAR_COLORS } from '@/theme/colors';
import { radii } from '@/theme/tokens';
import { useMediaLink } from './use-media-link';

export interface AvatarProps {
  person: Pick<Schemas['Person'], 'name' | 'photoFileId' | 'photoUrl'>;
  size?: number;
}

function getAvatarColor(name: string) {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

/** The initials below stay visible while the photo loads, and when it fails. */
function AvatarPhoto({ fileId, url }: { fileId: string; url: string }) {
  const link = useMediaLink(fileId, url);
  if (link.hasFailed) {
    return null;
  }
  const source = { uri: resolveMediaUrl(link.url, 'thumbnail'), cacheKey: `${fileId}.thumbnail` };
  return (
    <Image
      key={link.attemptCount}
      source={source}
      accessibilityLabel=""
      onError={link.handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function Avatar({ person: { name, photoFileId, photoUrl }, size = 40 }: AvatarProps) {
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getAvatarColor(name) }]}
    >
      <Text
        variant="section"
        tone="onFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {photoFileId && photoUrl ? <AvatarPhoto key={photoFileId} fileId={photoFileId} url={photoUrl} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.pill },
});
