import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, type Tone } from '@/theme/colors';
import { useColors } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  trailing?: ReactNode;
}

/** A tinted line of information or warning inside a screen. */
export function Notice({ icon, message, tone = 'accent', trailing }: NoticeProps) {
  const color = useColors()[tone];
  return (
    <Row
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: applyOpacity(color), borderColor: applyOpacity(color, 0.4) }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="label" tone={tone} style={styles.message}>
        {message}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: 20,
    borderWidth: 1,
  },
  message: { flex: 1, fontSize: 13, lineHeight: 18 },
});
