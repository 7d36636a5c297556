import { View } from 'react-native';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT, radii, sizes } from '@/theme/tokens';

export interface NumberGridProps {
  label: string;
  /** The options are 1 to `optionCount`. */
  optionCount: number;
  /** Options above it are disabled. */
  maxValue?: number;
  columnCount: number;
  value: number | undefined;
  onChange: (value: number) => void;
  formatOption: (value: number) => string;
}

export function NumberGrid({
  label,
  optionCount,
  maxValue = optionCount,
  columnCount,
  value,
  onChange,
  formatOption,
}: NumberGridProps) {
  const styles = useStyles();
  // Rounded down, because seven exact sevenths can add up to more than the row.
  const width = `${Math.floor(1_000 / columnCount) / 10}%` as const;
  return (
    <FieldFrame label={label}>
      <Row role="radiogroup" aria-label={label} gap="none" isWrapping>
        {Array.from({ length: optionCount }, (_, index) => index + 1).map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            disabled={option > maxValue}
            onPress={() => onChange(option)}
            style={[styles.cell, { width }, option > maxValue && styles.disabled]}
          >
            <View style={[styles.option, option === value && styles.selected]}>
              <Text
                variant={option === value ? 'label' : 'body'}
                tone={option === value ? 'onFill' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {formatOption(option)}
              </Text>
            </View>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { height: sizes.touchTarget, padding: 2 },
  disabled: { opacity: 0.3 },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  selected: { backgroundColor: colors.primary },
}));
