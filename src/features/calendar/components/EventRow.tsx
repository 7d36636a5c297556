import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventSummary } from '@/api/calendar.api';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { joinCaption } from '@/lib/format';
import { ENTRY_APPEARANCE } from '../agenda';
import { useReminderStore } from '../reminders';

export function EventRow({ event, timeText }: { event: EventSummary; timeText: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasReminder = useReminderStore(({ eventIds }) => eventIds.includes(event.id));
  const reminderIcon = (
    <View role="img" aria-label={t('calendar.reminderOn')}>
      <Icon name="notifications" size={18} tone="accent" />
    </View>
  );
  return (
    <ListRow
      {...ENTRY_APPEARANCE[event.kind]}
      title={event.title}
      subtitle={joinCaption([timeText, event.location])}
      trailing={hasReminder ? reminderIcon : undefined}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}
