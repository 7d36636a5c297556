import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/services';
import { useNotificationPermission } from '../use-notification-permission';

/** Offers to turn notifications on, and disappears once they are. */
export function PermissionPrompt() {
  const { t } = useTranslation();
  const { pushNotifications } = useServices();
  const { permission, showSystemDialog } = useNotificationPermission();
  if (!permission || permission === 'granted') {
    return null;
  }

  const isDenied = permission === 'denied';
  return (
    <Card>
      <Row align="flex-start">
        <IconCircle
          name={isDenied ? 'notifications-off' : 'notifications'}
          tone={isDenied ? 'warning' : 'accent'}
        />
        <Column gap="xs" isFlexible>
          <Text variant="cardTitle">
            {t(isDenied ? 'notifications.permission.deniedTitle' : 'notifications.permission.promptTitle')}
          </Text>
          <Text tone="secondary">
            {t(isDenied ? 'notifications.permission.denied' : 'notifications.permission.prompt')}
          </Text>
        </Column>
      </Row>
      <Button
        isCompact
        label={t(isDenied ? 'notifications.permission.openSettings' : 'notifications.permission.allow')}
        onPress={isDenied ? pushNotifications.openSettings : showSystemDialog}
      />
    </Card>
  );
}
