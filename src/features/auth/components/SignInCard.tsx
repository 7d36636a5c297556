import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Glass } from '@/components/ui/Glass';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/theme/tokens';

export interface SignInCardProps {
  title: string;
  message: string;
  email?: string;
  children: ReactNode;
}

export function SignInCard({ title, message, email, children }: SignInCardProps) {
  return (
    <Glass radius={radii.card} style={styles.card}>
      <Column gap="none">
        <Text role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </Text>
        <Text tone="secondary" isCentered>
          {message}
        </Text>
        {email ? (
          <Text variant="label" isCentered>
            {email}
          </Text>
        ) : null}
      </Column>
      {children}
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: 20, paddingTop: spacing.xl },
  title: { marginBottom: spacing.sm },
});
