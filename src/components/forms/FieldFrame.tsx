import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/lib/format';

export interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  counter?: string;
  children: ReactNode;
}

/** The label above a field, and its hint, error and counter below. */
export function FieldFrame({ label, hint, error, counter, children }: FieldFrameProps) {
  const message = error ?? hint;

  // On a phone, role="alert" alone announces nothing.
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(joinCaption([label, error]));
    }
  }, [label, error]);

  return (
    <Column gap="xs">
      {label ? (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {message || counter ? (
        <Row align="flex-start">
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            tone={error ? 'danger' : 'muted'}
            style={styles.message}
          >
            {message}
          </Text>
          <Text variant="caption" tone={error ? 'danger' : 'muted'}>
            {counter}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
