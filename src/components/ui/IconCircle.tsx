import { StyleSheet, View } from 'react-native';
import { applyOpacity, type Tone } from '@/theme/colors';
import { useColors } from '@/theme/theme';
import { radii } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

export interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'accent', size = 40 }: IconCircleProps) {
  const backgroundColor = applyOpacity(useColors()[tone]);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
