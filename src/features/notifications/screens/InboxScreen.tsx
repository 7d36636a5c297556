import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Notification } from '@/api/notifications.api';
import { Header, HeaderButton } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSummary } from '@/features/shell/queries';
import { NotificationRow } from '../components/NotificationRow';
import { useInbox, useMarkAllRead } from '../queries';
import { useOpenNotification } from '../use-open-notification';

const MAX_SHOWN_UNREAD_COUNT = 99;

function UnreadHeader({ unreadCount }: { unreadCount: number }) {
  const { t } = useTranslation();
  const markAllRead = useMarkAllRead();
  return (
    <SectionHeader
      title={
        unreadCount > MAX_SHOWN_UNREAD_COUNT
          ? t('notifications.inbox.manyUnread')
          : t('notifications.inbox.unreadCount', { count: unreadCount })
      }
      action={{
        label: t(
          markAllRead.isPending ? 'notifications.inbox.markingAllRead' : 'notifications.inbox.markAllRead',
        ),
        onPress: () => markAllRead.submitRequest(),
      }}
    />
  );
}

/** The summary also counts pages that are not loaded, but can be older than the list. */
function countUnread(notifications: Notification[], summaryCount = 0): number {
  return Math.max(summaryCount, notifications.filter(({ isRead }) => !isRead).length);
}

export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inbox = useInbox();
  const summary = useSummary();
  const openNotification = useOpenNotification();
  const openSettings = () => navigation.navigate('NotificationSettings');
  const unreadCount = inbox.data?.length ? countUnread(inbox.data, summary.data?.unreadNotificationCount) : 0;

  return (
    <Screen
      header={
        <Header title={t('notifications.title')}>
          <HeaderButton
            icon="settings-outline"
            label={t('notifications.settings.title')}
            onPress={openSettings}
          />
        </Header>
      }
    >
      <PagedList
        isGrouped
        query={inbox}
        otherQueries={[summary]}
        header={unreadCount > 0 && <UnreadHeader unreadCount={unreadCount} />}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() =>
              openNotification(notification.url, notification.isRead ? undefined : notification.id)
            }
          />
        )}
        empty={{
          icon: 'notifications',
          title: t('notifications.inbox.emptyTitle'),
          message: t('notifications.inbox.emptyMessage'),
          action: { label: t('notifications.inbox.emptyAction'), onPress: openSettings },
        }}
      />
    </Screen>
  );
}
