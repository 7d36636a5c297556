import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/tokens';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SectionHeaderProps {
  title: string;
  /** `cardTitle` is for a heading inside a card. */
  variant?: 'section' | 'cardTitle';
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export function SectionHeader({ title, variant = 'section', action }: SectionHeaderProps) {
  return (
    <Row gap="none" isWrapping style={styles.row}>
      <Text role="heading" variant={variant} style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="label" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md, rowGap: spacing.xs },
  // An action that would leave the title less than this share moves below it.
  title: { flexGrow: 1, flexBasis: '50%' },
  // The negative margin gives the action a full touch target without making the row taller.
  action: { padding: spacing.md, margin: -spacing.md },
});
