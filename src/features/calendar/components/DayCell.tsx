import type { ComponentProps } from 'react';
import { View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatNumber } from '@/lib/format';
import { createThemedStyles } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT, radii, sizes } from '@/theme/tokens';

type DayCellProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

export function DayCell({ date, marking, onPress }: DayCellProps) {
  const styles = useStyles();
  const isToday = Boolean(marking?.today);
  const isSelected = Boolean(marking?.selected);
  const unselectedTone = isToday ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={marking?.accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isSelected || isToday ? 'label' : 'body'}
          tone={isSelected ? 'onFill' : unselectedTone}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {date && formatNumber(date.day)}
        </Text>
      </View>
      <View style={styles.dots}>
        {marking?.dots?.map(({ key, color }) => (
          <View key={key} style={[styles.dot, { backgroundColor: color }]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { alignSelf: 'stretch', alignItems: 'center', gap: 2, height: sizes.touchTarget },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
}));
