import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '@/theme/theme';
import { MOTION_DURATION_MS, radii } from '@/theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

export interface SwitchRowProps extends Pick<ListRowProps, 'subtitle' | 'icon' | 'tone'> {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it a full-size touch target and one label. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.activeTrack, isDisabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, height: 30, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onFill },
}));
