import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Media } from '@/api/media.api';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

// Below this width, measured at the normal text size, `trailing` would leave the name a few letters a line.
const MIN_SINGLE_ROW_WIDTH = 360;

export interface RewardSummaryProps {
  image: Media | null;
  name: string;
  caption: string;
  trailing?: ReactNode;
}

/** A reward's thumbnail and name at the top of a card or a sheet. */
export function RewardSummary({ image, name, caption, trailing }: RewardSummaryProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_ROW_WIDTH;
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
        {isNarrow && trailing && <Row style={styles.trailingLine}>{trailing}</Row>}
      </Column>
      {!isNarrow && trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ trailingLine: { marginTop: spacing.xs } });
