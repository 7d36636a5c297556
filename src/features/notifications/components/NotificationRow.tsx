import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notification } from '@/api/notifications.api';
import { Avatar } from '@/components/media/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatTimeAgo } from '@/lib/format';
import { useIsTextLarge } from '@/theme/font-scale';
import { createThemedStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';
import { getNotificationAppearance } from '../appearance';

const PICTURE_SIZE = 44;

function NotificationPicture({ kind, person }: Pick<Notification, 'kind' | 'person'>) {
  const styles = useStyles();
  const { icon, tone } = getNotificationAppearance(kind);
  if (!person) {
    return <IconCircle name={icon} tone={tone} size={PICTURE_SIZE} />;
  }
  return (
    <View>
      <Avatar person={person} size={PICTURE_SIZE} />
      <View style={styles.kindBadge}>
        <Icon name={icon} tone={tone} size={11} />
      </View>
    </View>
  );
}

export interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lineLimit = useIsTextLarge() ? 4 : 2;
  const { kind, person, subject, commentCount, isRead, createdAt } = notification;
  const headline = t([`notifications.headlines.${kind}`, 'notifications.headlines.unknown'], {
    name: person?.name,
    count: commentCount,
  });
  const time = formatTimeAgo(createdAt);
  const label = [!isRead && t('notifications.inbox.unread'), headline, subject, time]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      <NotificationPicture kind={kind} person={person} />
      <Column gap="none" isFlexible>
        <Text variant="label" tone={isRead ? 'secondary' : 'text'} numberOfLines={lineLimit}>
          {headline}
        </Text>
        {subject ? (
          <Text tone={isRead ? 'muted' : 'secondary'} numberOfLines={lineLimit}>
            {subject}
          </Text>
        ) : null}
        <Text variant="caption" tone={isRead ? 'muted' : 'accent'} style={styles.time}>
          {time}
        </Text>
      </Column>
      <View style={[styles.dot, !isRead && styles.unreadDot]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  kindBadge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.solidGlass,
  },
  time: { marginTop: 2 },
  dot: { alignSelf: 'center', width: 10, height: 10, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.primary },
}));
