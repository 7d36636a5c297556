import type { ReactNode } from 'react';
import type { Media } from '@/api/media.api';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/theme/font-scale';

export interface RewardSummaryProps {
  image: Media | null;
  name: string;
  caption: string;
  trailing?: ReactNode;
}

/** A reward's thumbnail and name at the top of a card or a sheet. */
export function RewardSummary({ image, name, caption, trailing }: RewardSummaryProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Row>
      <Thumbnail media={image} icon="gift" />
      <Column gap="none" isFlexible>
        <Text variant="cardTitle" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
        {isTextLarge && <Row>{trailing}</Row>}
      </Column>
      {!isTextLarge && trailing}
    </Row>
  );
}
