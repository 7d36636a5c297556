import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { YoutubePlayerProps } from '@/services/youtube-player';

/** The preview contacts no outside host, so it only marks where the player is. */
export function YoutubePlayer({ videoId, width, height }: YoutubePlayerProps) {
  return (
    <Column align="center" justify="center" style={{ width, height, backgroundColor: 'black' }}>
      <Text tone="onFill">YouTube video {videoId} plays here on a phone</Text>
    </Column>
  );
}
