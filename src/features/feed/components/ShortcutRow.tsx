import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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

interface ShortcutProps {
  icon: IconName;
  tone: Tone;
  /** Undefined while it loads. */
  value: string | undefined;
  caption: string;
  onPress: () => void;
}

function Shortcut({ icon, tone, value, caption, onPress }: ShortcutProps) {
  return (
    <Card
      isFlush
      accessibilityLabel={value ? `${value} ${caption}` : caption}
      onPress={onPress}
      style={styles.card}
    >
      <IconCircle name={icon} tone={tone} size={34} />
      <Column gap="none" isFlexible>
        {value ? (
          <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
        ) : (
          <SkeletonBlock width="60%" height={14} />
        )}
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </Column>
    </Card>
  );
}

export function ShortcutRow({ summary }: { summary: Summary | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="stretch">
      <Shortcut
        icon="sparkles"
        tone="points"
        value={summary && formatNumber(summary.pointBalance)}
        caption={t('feed.points', { count: summary?.pointBalance ?? 0 })}
        onPress={() => navigation.navigate('Performance')}
      />
      <Shortcut
        icon="ticket"
        tone="like"
        value={summary && t('feed.openCount', { count: summary.openRaffleCount })}
        caption={t('feed.raffles', { count: summary?.openRaffleCount ?? 0 })}
        onPress={() => navigation.navigate('Raffles')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: 18,
  },
});
