import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Summary } from '@/api/summary.api';
import { SkeletonBlock } from '@/components/states/Skeleton';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';
import type { FeedItem } from '../feed-cache';

// Below this width, at the default font size, a shortcut has no room for its icon.
const MIN_ICON_LAYOUT_WIDTH = 128;

interface ShortcutProps {
  icon: IconName;
  hasIcon: boolean;
  tone: Tone;
  /** Undefined while it loads. */
  value: string | undefined;
  caption: string;
  onPress: () => void;
}

function Shortcut({ icon, hasIcon, tone, value, caption, onPress }: ShortcutProps) {
  return (
    <Card
      isFlush
      accessibilityLabel={value ? `${value} ${caption}` : caption}
      onPress={onPress}
      style={styles.card}
    >
      {hasIcon && <IconCircle name={icon} tone={tone} size={30} />}
      <Column gap="none" style={styles.text}>
        {value ? <Text variant="label">{value}</Text> : <SkeletonBlock width="60%" height={14} />}
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </Column>
    </Card>
  );
}

export interface ShortcutRowProps {
  summary: Summary | undefined;
  /** The loaded items of the feed. */
  items: FeedItem[];
}

export function ShortcutRow({ summary, items }: ShortcutRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const mustReadCount = summary?.mustReadCount ?? 0;
  const shortcutCount = mustReadCount > 0 ? 3 : 2;
  const hasIcons = width / shortcutCount / fontScale >= MIN_ICON_LAYOUT_WIDTH;

  function openMustReads() {
    const post = items.find((item) => item.kind === 'post' && item.mustRead?.isConfirmed === false);
    if (post && mustReadCount === 1) {
      navigation.navigate('Post', { postId: post.id });
    } else {
      navigation.navigate('MustReads');
    }
  }

  return (
    <Row gap="sm" align="stretch" isWrapping>
      <Shortcut
        icon="sparkles"
        hasIcon={hasIcons}
        tone="points"
        value={summary && formatNumber(summary.pointBalance)}
        caption={t('feed.points', { count: summary?.pointBalance ?? 0 })}
        onPress={() => navigation.navigate('Performance')}
      />
      <Shortcut
        icon="ticket"
        hasIcon={hasIcons}
        tone="like"
        value={summary && t('feed.openCount', { count: summary.openRaffleCount })}
        caption={t('feed.raffles', { count: summary?.openRaffleCount ?? 0 })}
        onPress={() => navigation.navigate('Raffles')}
      />
      {mustReadCount > 0 && (
        <Shortcut
          icon="alert-circle"
          hasIcon={hasIcons}
          tone="warning"
          value={t('reach.mustRead.shortcutCount', { count: mustReadCount })}
          caption={t('reach.mustRead.shortcutCaption')}
          onPress={openMustReads}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    // The widths follow the texts, whose lengths differ by language.
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 60,
    paddingLeft: spacing.sm + 2,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: 18,
  },
  text: { flexShrink: 1 },
});
