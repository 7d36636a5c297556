import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.65 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({
  role = 'button',
  style,
  pressedStyle = PRESSED_STYLE,
  ...props
}: TouchableProps) {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />;
}
