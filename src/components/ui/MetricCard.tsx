import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Row } from './Stack';
import { Text } from './Text';

export interface MetricCardProps {
  label: string;
  value: string;
  caption?: string;
  icon: IconName;
  tone?: Tone;
}

/** Put two in a `Row` with `align="stretch"` and `isStackedForLargeText`. */
export function MetricCard({ label, value, caption, icon, tone }: MetricCardProps) {
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Text variant="caption" tone="muted" style={styles.label}>
          {label}
        </Text>
        <IconCircle name={icon} tone={tone} size={32} />
      </Row>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs },
  label: { flex: 1 },
  value: { fontSize: 28 },
});
