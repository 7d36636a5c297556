import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, type Tone } from '@/theme/colors';
import { useIsTextLarge } from '@/theme/font-scale';
import { useColors } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  /** `onFill` is for a chip on a picture. */
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, tone = 'secondary', icon, style }: ChipProps) {
  const colors = useColors();
  const lineCount = useIsTextLarge() ? 2 : 1;
  const surface =
    tone === 'onFill'
      ? { backgroundColor: colors.scrim, borderColor: 'transparent' }
      : { backgroundColor: applyOpacity(colors[tone]), borderColor: applyOpacity(colors[tone], 0.4) };
  return (
    <View style={[styles.chip, surface, style]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="chip" tone={tone} numberOfLines={lineCount} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
