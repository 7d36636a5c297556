import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '@/theme/tokens';
import { ChoiceChip } from './ChoiceChip';
import type { IconName } from './Icon';

const UNFILTERED_KEY = '';

export interface FilterChipsProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  /** The label of the first chip, which selects undefined. */
  unfilteredLabel: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A row of chips that selects one value or none. It spans the screen and scrolls the selected chip to its centre. */
export function FilterChips<Value extends string>({
  label,
  unfilteredLabel,
  options,
  value: selectedValue,
  onChange,
}: FilterChipsProps<Value>) {
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const [centersByKey, setCentersByKey] = useState(new Map<string, number>());
  const selectedCenter = centersByKey.get(selectedValue ?? UNFILTERED_KEY);

  useEffect(() => {
    if (selectedCenter !== undefined) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, selectedCenter - windowWidth / 2),
        animated: hasScrolled.current && !isMotionReduced,
      });
      hasScrolled.current = true;
    }
  }, [selectedCenter, windowWidth, isMotionReduced]);

  function saveCenter(key: string, { x, width }: LayoutRectangle) {
    setCentersByKey((centers) => new Map(centers).set(key, x + width / 2));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[{ value: undefined, label: unfilteredLabel }, ...options].map(({ value, ...chipProps }) => {
        const key = value ?? UNFILTERED_KEY;
        return (
          <View key={key} onLayout={(event) => saveCenter(key, event.nativeEvent.layout)} style={styles.chip}>
            <ChoiceChip
              {...chipProps}
              role="radio"
              isSelected={value === selectedValue}
              onPress={() => onChange(value)}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  // The padding holds the chip's hit slop, which does not extend past its parent.
  chip: { maxWidth: 280, paddingVertical: spacing.xs },
});
