import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, type Tone } from '@/theme/colors';
import { useColors } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const MAX_SHORT_MESSAGE_LENGTH = 16;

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
      <Row gap="none" isFlexible isWrapping style={styles.body}>
        <Text
          variant="label"
          tone={tone}
          style={[styles.message, message.length > MAX_SHORT_MESSAGE_LENGTH && styles.longMessage]}
        >
          {message}
        </Text>
        {trailing}
      </Row>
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
  body: { gap: spacing.sm },
  message: { flexGrow: 1, flexShrink: 1, fontSize: 13, lineHeight: 18 },
  // A trailing element that would leave the message less than this share moves below it.
  longMessage: { flexBasis: '58%' },
});
