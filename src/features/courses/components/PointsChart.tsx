import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Performance } from '@/api/courses.api';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDateParts, formatNumber } from '@/lib/format';
import { createThemedStyles } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme/tokens';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 84;

export function PointsChart({ pointsByMonth }: Pick<Performance, 'pointsByMonth'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxPoints = Math.max(1, ...pointsByMonth.map(({ points }) => points));
  const labelProps = { isCentered: true, numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

  return (
    <Card>
      <Row isWrapping gap="xs" justify="space-between">
        <Text role="heading" variant="label">
          {t('courses.performance.pointsEarned')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('courses.performance.lastMonths', { count: pointsByMonth.length })}
        </Text>
      </Row>
      <Row align="flex-end" gap="sm">
        {pointsByMonth.map(({ month, points }, index) => {
          const isCurrent = index === pointsByMonth.length - 1;
          const monthName = formatDateParts(`${month}-01`, { month: 'long' });
          const height = Math.max((MAX_BAR_HEIGHT * points) / maxPoints, MIN_BAR_HEIGHT);
          return (
            <Column
              key={month}
              accessible
              role="img"
              aria-label={t('courses.performance.monthPoints', { month: monthName, count: points })}
              gap="xs"
              isFlexible
            >
              <Text {...labelProps} variant="chip" tone={isCurrent ? 'text' : 'muted'}>
                {formatNumber(points)}
              </Text>
              <View style={[styles.bar, isCurrent && styles.currentBar, { height }]} />
              <Text {...labelProps} variant="caption" tone="muted">
                {formatDateParts(`${month}-01`, { month: 'short' })}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderRadius: spacing.sm, backgroundColor: colors.selection },
  currentBar: { backgroundColor: colors.primary },
}));
