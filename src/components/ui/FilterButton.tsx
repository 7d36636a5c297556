import { createThemedStyles } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FilterButtonProps {
  icon: IconName;
  name: string;
  value: string;
  isSet: boolean;
  onPress: () => void;
}

/** Shows a filter's value and opens the sheet that changes it. */
export function FilterButton({ icon, name, value, isSet, onPress }: FilterButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${name}: ${value}`}
      onPress={onPress}
      style={[styles.button, isSet && styles.setButton]}
    >
      <Icon name={icon} size={17} tone={isSet ? 'accent' : 'muted'} />
      <Text tone={isSet ? 'text' : 'secondary'} numberOfLines={2} style={styles.value}>
        {value}
      </Text>
      <Icon name="chevron-down" size={15} tone="muted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  setButton: { borderColor: colors.accent, backgroundColor: colors.selection },
  value: { flexGrow: 1, flexShrink: 1 },
}));
