import { View, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { applyOpacity, type Tone } from '@/theme/colors';
import { useColors } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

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
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      <View style={[styles.halo, { backgroundColor }]}>
        <IconCircle name={icon} tone={tone} size={84} />
      </View>
      <Column gap="sm" style={styles.text}>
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
  text: { maxWidth: 290 },
});
