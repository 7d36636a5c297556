import { t } from 'i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { PointEntry } from '@/api/points.api';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDay, formatSignedNumber, joinCaption } from '@/lib/format';
import { useIsTextLarge } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';
import { REASON_APPEARANCE } from '../reasons';

// In a narrower window, a date with its year leaves the description only a few letters.
const MIN_SINGLE_LINE_WIDTH = 360;

function getTitle({ reason, isReversal }: PointEntry): string {
  if (isReversal) {
    return t(reason === 'like' ? 'points.likeRemoved' : 'points.commentDeleted');
  }
  return t(`points.reasons.${reason}`);
}

/** Truncates an item's title to keep the date on its line. It wraps with little room, and for an admin's note, which is nowhere else. */
function Caption({ entry: { reason, description, createdAt } }: { entry: PointEntry }) {
  const isTextLarge = useIsTextLarge();
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_LINE_WIDTH;
  if (reason === 'admin' || !description || isTextLarge || isNarrow) {
    return (
      <Text variant="caption" tone="muted">
        {joinCaption([description, formatDay(createdAt)])}
      </Text>
    );
  }
  return (
    <Row gap="xs">
      <Text variant="caption" tone="muted" numberOfLines={1} style={styles.description}>
        {description}
      </Text>
      <Text variant="caption" tone="muted" style={styles.date}>
        · {formatDay(createdAt)}
      </Text>
    </Row>
  );
}

/** One row of a `RowGroup` or of a grouped `PagedList`. */
export function PointEntryRow({ entry }: { entry: PointEntry }) {
  const { icon, tone } = REASON_APPEARANCE[entry.reason];
  return (
    <Row accessible style={styles.row}>
      <IconCircle name={icon} tone={entry.isReversal ? 'muted' : tone} />
      <Column gap="none" isFlexible>
        <Text variant="label">{getTitle(entry)}</Text>
        <Caption entry={entry} />
      </Column>
      <Text variant="label" tone={entry.amount > 0 ? 'success' : 'text'}>
        {formatSignedNumber(entry.amount)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  description: { flexShrink: 1 },
  date: { flexShrink: 0, maxWidth: '75%' },
});
