import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';
import { FieldFrame } from './FieldFrame';

export interface SelectFieldProps {
  label: string;
  /** The chosen value as text, or undefined to show the placeholder. */
  valueText: string | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
  hint?: string;
  error?: string;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({
  label,
  valueText,
  placeholder,
  onPress,
  icon = 'chevron-down',
  hint,
  error,
}: SelectFieldProps) {
  const styles = useStyles();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        onPress={() => onPress()}
        style={[styles.field, error ? styles.invalid : null]}
      >
        <Text variant="input" tone={valueText ? 'text' : 'muted'} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} size={18} tone="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    paddingVertical: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.inputBorder,
  },
  invalid: { borderBottomColor: colors.danger },
  value: { flex: 1 },
}));
