import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'ghost';

// A footer of buttons does not scroll, so it must leave room for the content.
const LABEL_FONT_SCALE_LIMIT = 1.6;

const LABEL_TONES: Record<ButtonVariant, Tone> = {
  primary: 'onFill',
  secondary: 'text',
  danger: 'danger',
  ghost: 'accent',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  /** Shares a row equally with its flexible neighbours. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where the label alone does not say what it acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const tone = isDisabled ? 'muted' : LABEL_TONES[variant];
  const appearance = isDisabled && variant === 'primary' ? 'secondary' : variant;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[appearance],
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        style,
      ]}
      pressedStyle={variant === 'primary' ? styles.primaryPressed : undefined}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text
        variant="label"
        tone={tone}
        isCentered
        maxFontSizeMultiplier={LABEL_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  flexible: { flex: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  primaryPressed: { backgroundColor: colors.primaryPressed },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.glassBorder },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.glassBorder },
  ghost: {},
}));
