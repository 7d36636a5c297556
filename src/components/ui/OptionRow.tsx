import { createThemedStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

/** One choice of a radio group. */
export function OptionRow({ label, isSelected, onPress, isDisabled }: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        tone={isSelected ? 'accent' : 'muted'}
      />
      <Text tone={isDisabled ? 'muted' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selection },
  label: { flex: 1 },
}));
