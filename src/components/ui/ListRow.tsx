import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { useIsTextLarge } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  /** An element must be text, since it is nested in the title's `Text`. */
  title: ReactNode;
  subtitle?: string;
  icon?: IconName;
  /** The icon's tone. `danger` also colours the title. */
  tone?: Tone;
  /** An avatar or a thumbnail, in place of `icon`. */
  leading?: ReactNode;
  /** Text, a chip or an icon. A pressable row shows a chevron when it is undefined. */
  trailing?: ReactNode;
  /** A control of its own at the row's end, outside the pressable area. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, action, onPress }: ListRowProps) {
  const isTextLarge = useIsTextLarge();
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress && trailing === undefined && !action;
  return (
    <View style={styles.row}>
      <Container
        onPress={onPress && (() => onPress())}
        style={[styles.content, action ? null : styles.contentWithoutAction]}
      >
        {icon ? <IconCircle name={icon} tone={tone} size={isTextLarge ? 32 : undefined} /> : leading}
        <View style={styles.body}>
          <View style={[styles.text, isTextLarge && styles.largeText]}>
            <Text
              variant="label"
              tone={tone === 'danger' && !subtitle ? 'danger' : 'text'}
              numberOfLines={isTextLarge ? 4 : 2}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="muted" numberOfLines={isTextLarge ? 8 : 4}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {hasChevron ? <Icon name="chevron-forward" size={18} tone="muted" /> : trailing}
        </View>
      </Container>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  // A trailing element that would leave the text less than this share moves below it.
  text: { flexGrow: 1, flexBasis: '48%' },
  largeText: { flexBasis: '70%' },
  contentWithoutAction: { paddingRight: spacing.lg },
  action: { paddingLeft: spacing.xs, paddingRight: spacing.sm },
});
