import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { applyOpacity } from '@/theme/colors';
import { useColors, useThemeName } from '@/theme/theme';

/** The highlight in the top left corner of a dark surface. */
export function Sheen({ opacity }: { opacity: number }) {
  const { onFill } = useColors();
  if (useThemeName() === 'light') {
    return null;
  }
  return (
    <LinearGradient
      colors={[applyOpacity(onFill, opacity), applyOpacity(onFill, 0)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      locations={[0, 0.45]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    />
  );
}
