import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

interface QuickActionProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress: () => void;
}

function QuickAction({ icon, tone, label, onPress }: QuickActionProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconCircle name={icon} tone={tone} size={32} />
      <Text variant="label">{label}</Text>
    </Card>
  );
}

export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('insights.quickActions')} />
      <Row align="stretch" isStackedForLargeText>
        <QuickAction
          icon="newspaper"
          tone="accent"
          label={t('posts.admin.newPost')}
          onPress={() => navigation.navigate('PostEditor')}
        />
        <QuickAction
          icon="stats-chart"
          tone="like"
          label={t('polls.newPoll')}
          onPress={() => navigation.navigate('PollEditor')}
        />
      </Row>
      <Row align="stretch" isStackedForLargeText>
        <QuickAction
          icon="calendar"
          tone="warning"
          label={t('calendar.newEvent')}
          onPress={() => navigation.navigate('EventEditor')}
        />
        <QuickAction
          icon="gift"
          tone="points"
          label={t('rewards.newReward')}
          onPress={() => navigation.navigate('StoreItemEditor')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: spacing.sm, paddingVertical: spacing.md } });
