import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT, radii, sizes, spacing } from '@/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

// About as many characters fit a small phone. Where equal widths would need more, each segment follows its label,
// and the track scrolls if it must.
const TRACK_CHARACTER_COUNT = 30;
// Below this window width, segments that follow their labels use less padding and a smaller font.
const MIN_REGULAR_WIDTH = 360;

export interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const hasEqualWidths = options.every(({ label }) => label.length * options.length <= TRACK_CHARACTER_COUNT);
  const isDense = useWindowDimensions().width < MIN_REGULAR_WIDTH && !hasEqualWidths;
  return (
    <View style={styles.track}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={hasEqualWidths ? styles.fittedContent : styles.content}
      >
        <View role="tablist" style={styles.segments}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                hitSlop={spacing.xs}
                onPress={() => onChange(option.value)}
                style={[
                  styles.segment,
                  hasEqualWidths && styles.equalWidth,
                  isDense && styles.denseSegment,
                  isSelected && styles.selected,
                ]}
              >
                <Text
                  variant={isSelected ? 'label' : 'body'}
                  tone={isSelected ? 'text' : 'secondary'}
                  numberOfLines={1}
                  adjustsFontSizeToFit={hasEqualWidths}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                  style={isDense ? styles.denseLabel : styles.label}
                >
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1 },
  fittedContent: { width: '100%' },
  segments: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', padding: spacing.xs },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: 37,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  equalWidth: { flexBasis: 0 },
  selected: { backgroundColor: colors.selection },
  label: { fontSize: 14 },
  denseSegment: { paddingHorizontal: spacing.xs },
  denseLabel: { fontSize: 12.5 },
}));
