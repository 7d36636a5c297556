import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { applyOpacity, type Tone } from '@/theme/colors';
import { useIsTextLarge } from '@/theme/font-scale';
import { useColors } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

// Below this window height, the full-size icon would push the next step behind the tab bar.
const MIN_FULL_SIZE_HEIGHT = 700;

export interface StateViewProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** An empty, error, offline, gone or success state: an icon, a title, one sentence and a next step. */
export function StateView({ icon, title, message, tone = 'accent', action }: StateViewProps) {
  const backgroundColor = applyOpacity(useColors()[tone], 0.07);
  const isTextLarge = useIsTextLarge();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT || isTextLarge;
  return (
    <Column
      align="center"
      justify="center"
      gap="lg"
      style={[styles.container, isCompact && styles.compactContainer]}
    >
      <View style={[styles.halo, isCompact && styles.compactHalo, { backgroundColor }]}>
        <IconCircle name={icon} tone={tone} size={isCompact ? 60 : 84} />
      </View>
      <Column gap="sm" style={isTextLarge ? styles.largeText : styles.text}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text tone="secondary" isCentered>
          {message}
        </Text>
      </Column>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xxl },
  halo: { padding: 22, borderRadius: radii.pill },
  compactContainer: { paddingVertical: spacing.lg },
  compactHalo: { padding: spacing.md },
  text: { maxWidth: 290 },
  largeText: { alignSelf: 'stretch' },
});
