import type { StyleProp, ViewStyle } from 'react-native';
import type { Tone } from '@/theme/colors';
import { createThemedStyles } from '@/theme/theme';
import { radii, sizes } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `overlay` is for a button on a picture. */
  variant?: 'plain' | 'primary' | 'overlay';
  tone?: Tone;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'secondary',
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} tone={variant === 'plain' ? tone : 'onFill'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  primary: { backgroundColor: colors.primary },
  overlay: { backgroundColor: colors.scrim },
  disabled: { opacity: 0.4 },
}));
