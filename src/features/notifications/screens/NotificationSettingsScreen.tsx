import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NotificationSettings, PushTopic } from '@/api/notifications.api';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryState } from '@/components/states/QueryState';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { getNotificationAppearance } from '../appearance';
import { PermissionPrompt } from '../components/PermissionPrompt';
import { QuietHoursCard } from '../components/QuietHoursCard';
import { useNotificationSettings, useUpdateNotificationSettings } from '../queries';

const TOPIC_GROUPS = [
  { name: 'news', topics: ['must_read', 'post', 'comment', 'poll'] },
  { name: 'learning', topics: ['course', 'course_due', 'event'] },
  { name: 'rewards', topics: ['raffle', 'raffle_win', 'redemption'] },
] as const satisfies { name: string; topics: PushTopic[] }[];

function SettingsForm({ settings }: { settings: NotificationSettings }) {
  const { t } = useTranslation();
  const { submitRequest } = useUpdateNotificationSettings();
  return (
    <>
      <QuietHoursCard
        quietHours={settings.quietHours}
        onChange={(quietHours) => submitRequest({ quietHours })}
      />
      {TOPIC_GROUPS.map(({ name, topics }) => (
        <Column key={name} style={styles.group}>
          <SectionHeader title={t(`notifications.settings.groups.${name}`)} />
          <RowGroup>
            {topics.map((topic) => (
              <SwitchRow
                key={topic}
                {...getNotificationAppearance(topic)}
                title={t(`notifications.topics.${topic}.title`)}
                subtitle={t(`notifications.topics.${topic}.description`)}
                value={settings.topics.some((entry) => entry.topic === topic && entry.isEnabled)}
                onChange={(isEnabled) => submitRequest({ topics: [{ topic, isEnabled }] })}
              />
            ))}
          </RowGroup>
        </Column>
      ))}
      <Text variant="caption" tone="muted" style={styles.note}>
        {t('notifications.settings.inboxNote')}
      </Text>
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  return (
    <Screen header={<Header title={t('notifications.settings.title')} />}>
      <ScrollContent queries={[query]}>
        <PermissionPrompt />
        <QueryState query={query}>{(settings) => <SettingsForm settings={settings} />}</QueryState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.xs },
  note: { paddingHorizontal: spacing.lg },
});
