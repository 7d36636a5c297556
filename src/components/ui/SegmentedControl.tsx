import { View } from 'react-native';
import { createThemedStyles } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '@/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

// With more options, equal widths would cut the longer labels on a small phone.
const MAX_EQUAL_WIDTH_COUNT = 3;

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
  return (
    <View role="tablist" style={styles.track}>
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
              options.length <= MAX_EQUAL_WIDTH_COUNT && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant={isSelected ? 'label' : 'body'}
              tone={isSelected ? 'text' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 37,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  equalWidth: { flexBasis: 0 },
  selected: { backgroundColor: colors.selection },
  label: { fontSize: 14 },
}));
