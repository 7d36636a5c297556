import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { YoutubePlayerProps } from '@/services/youtube-player';
import { spacing } from '@/theme/tokens';

/** The preview contacts no outside host, so it only marks where the player is. */
export function YoutubePlayer({ width, height }: YoutubePlayerProps) {
  return (
    <Column
      gap="sm"
      align="center"
      justify="center"
      style={{ width, height, padding: spacing.lg, backgroundColor: 'black' }}
    >
      <Icon name="logo-youtube" size={40} tone="onFill" />
      <Text variant="caption" tone="onFill" isCentered>
        The video plays here on a phone
      </Text>
    </Column>
  );
}
