import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';
import { FallingConfetti } from './FallingConfetti';

export interface CelebrationProps {
  /** A trophy, or the winner's photo. */
  leading: ReactNode;
  title: string;
  message: string;
}

export function Celebration({ leading, title, message }: CelebrationProps) {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} end={{ x: 1, y: 1 }} style={styles.card}>
      <FallingConfetti />
      {leading}
      <Text role="heading" variant="title" tone="onFill" isCentered>
        {title}
      </Text>
      <Text tone="onFill" isCentered>
        {message}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    padding: spacing.xl,
    borderRadius: radii.card,
  },
});
