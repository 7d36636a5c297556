import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDateParts } from '@/lib/format';
import { useColors } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme/tokens';
import { ENTRY_APPEARANCE, formatIsoDate, getEntryKinds, type Agenda } from '../agenda';
import { formatWeekdayDate } from '../event-format';
import { DayCell } from './DayCell';

const SWIPE_START_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
// In a narrower window, seven touch targets do not fit inside the screen's margins and the card's padding.
const MIN_PADDED_WINDOW_WIDTH = 360;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
// expo-localization numbers the weekdays from 1 for Sunday; dayjs and the grid from 0. The default is Monday.
const FIRST_WEEKDAY_INDEX = (getCalendars()[0].firstWeekday ?? 2) - 1;

export interface MonthCardProps {
  today: string;
  selectedDate: string;
  /** Has an entry for every day of the selected date's month. */
  agendasByDate: Map<string, Agenda>;
  onSelectDate: (date: string) => void;
}

function WeekdayNames() {
  return (
    <Row aria-hidden gap="none" style={styles.weekdays}>
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          variant="caption"
          tone="muted"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.flexible}
        >
          {formatDateParts(dayjs().day(FIRST_WEEKDAY_INDEX + index), { weekday: 'narrow' })}
        </Text>
      ))}
    </Row>
  );
}

export function MonthCard({ today, selectedDate, agendasByDate, onSelectDate }: MonthCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useWindowDimensions().width < MIN_PADDED_WINDOW_WIDTH;
  const firstDay = dayjs(selectedDate).startOf('month');
  const monthName = formatDateParts(firstDay, { month: 'long', year: 'numeric' });

  function changeMonth(monthOffset: number) {
    const newFirstDay = firstDay.add(monthOffset, 'month');
    onSelectDate(newFirstDay.isSame(today, 'month') ? today : formatIsoDate(newFirstDay));
  }

  function buildMarking(date: string, agenda: Agenda) {
    const kinds = getEntryKinds(agenda);
    const labelParts = [
      formatWeekdayDate(date),
      date === today && t('time.today'),
      ...kinds.map((kind) => t(`calendar.dayEntries.${kind}`)),
    ];
    return {
      selected: date === selectedDate,
      today: date === today,
      dots: kinds.map((kind) => ({ key: kind, color: colors[ENTRY_APPEARANCE[kind].tone] })),
      accessibilityLabel: labelParts.filter(Boolean).join(', '),
    };
  }

  // The library's own swipe works only with its own header.
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) {
        changeMonth(-Math.sign(translationX));
      }
    });

  return (
    <Card isFlush style={[styles.card, isNarrow && styles.narrowCard]}>
      <Row gap="none" style={styles.header}>
        <Text
          role="heading"
          aria-live="polite"
          variant="section"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.flexible}
        >
          {monthName}
        </Text>
        <IconButton
          icon="chevron-back"
          tone="text"
          label={t('calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          tone="text"
          label={t('calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </Row>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View role="radiogroup" aria-label={monthName} collapsable={false}>
          <Calendar
            // `current` is read only on mount.
            key={formatIsoDate(firstDay)}
            current={selectedDate}
            firstDay={FIRST_WEEKDAY_INDEX}
            hideExtraDays
            theme={GRID_THEME}
            style={isNarrow ? styles.narrowGrid : styles.grid}
            customHeader={WeekdayNames}
            dayComponent={DayCell}
            markedDates={Object.fromEntries(
              [...agendasByDate].map(([date, agenda]) => [date, buildMarking(date, agenda)]),
            )}
            onDayPress={({ dateString }) => onSelectDate(dateString)}
          />
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: spacing.sm },
  narrowCard: { marginHorizontal: -spacing.md },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  // The library sets each side's padding, which `paddingHorizontal` would not override.
  grid: { paddingLeft: spacing.sm, paddingRight: spacing.sm },
  narrowGrid: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { paddingBottom: spacing.sm },
  flexible: { flex: 1 },
});
