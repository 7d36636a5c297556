import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';
import { Sheen } from './Sheen';
import { Touchable } from './Touchable';

export interface CardProps {
  children: ReactNode;
  /** Removes the padding and the gap, for a picture that reaches the card's edges. */
  isFlush?: boolean;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isFlush, onPress, accessibilityLabel, style }: CardProps) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.card, !isFlush && styles.padded, style]}
    >
      <Sheen opacity={0.07} />
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
