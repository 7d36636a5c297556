import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { createThemedStyles, useThemeName } from '@/theme/theme';
import { radii } from '@/theme/tokens';
import { Sheen } from './Sheen';

export interface GlassProps extends ViewProps {
  radius?: number;
}

/** The frosted surface of the header, tab bar, drawer, sheets and toasts. Only iOS blurs cheaply enough. */
export function Glass({ radius = radii.pill, style, children, ...props }: GlassProps) {
  const styles = useStyles();
  const themeName = useThemeName();
  return (
    <View style={[styles.shadow, { borderRadius: radius }, style]} {...props}>
      <View style={[styles.surface, { borderRadius: radius }]}>
        {Platform.OS === 'ios' && (
          <BlurView intensity={40} tint={themeName} style={StyleSheet.absoluteFill} />
        )}
        <View style={styles.fill} />
        <Sheen opacity={0.15} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shadow: { boxShadow: `0 4px 16px ${colors.shadow}` },
  surface: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.glassBorder,
    pointerEvents: 'none',
  },
  fill: {
    position: 'absolute',
    inset: 0,
    backgroundColor: Platform.OS === 'ios' ? colors.glass : colors.solidGlass,
  },
}));
