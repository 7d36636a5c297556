import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import type { CalendarEvent } from '@/api/calendar.api';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDateParts } from '@/lib/format';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';
import { getDateRange } from '../agenda';
import { formatCountdown } from '../event-format';

export function EventHero({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { first } = getDateRange(event);
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} end={{ x: 1, y: 1 }} style={styles.hero}>
      <Row align="flex-start" justify="space-between" isWrapping>
        <Column aria-hidden gap="none" align="center" style={styles.dateTile}>
          <Text variant="overline" tone="onFill">
            {formatDateParts(first, { month: 'short' })}
          </Text>
          <Text variant="figure" tone="onFill">
            {formatDateParts(first, { day: 'numeric' })}
          </Text>
        </Column>
        {event.kind === 'event' ? (
          <Chip tone="onFill" icon="time" label={formatCountdown(event)} />
        ) : (
          <Chip tone="onFill" icon="star" label={t('calendar.allDay')} />
        )}
      </Row>
      <Text role="heading" variant="title" tone="onFill">
        {event.title}
      </Text>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { gap: spacing.lg, padding: 20, borderRadius: radii.card },
  dateTile: {
    minWidth: 68,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: applyOpacity(colors.mediaBackground, 0.22),
  },
}));
