import { createThemedStyles } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HEIGHT = 36;

export interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'checkbox' | 'radio';
}

export function ChoiceChip({ label, isSelected, onPress, icon, role = 'checkbox' }: ChoiceChipProps) {
  const styles = useStyles();
  const shownIcon = isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={(sizes.touchTarget - HEIGHT) / 2}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {shownIcon && <Icon name={shownIcon} size={15} tone={isSelected ? 'text' : 'muted'} />}
      <Text tone={isSelected ? 'text' : 'secondary'} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selection },
  label: { flexShrink: 1, fontSize: 14 },
}));
