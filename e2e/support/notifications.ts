import type { Page } from '@playwright/test';
import type { NotificationData, NotificationPermission } from '@/services/push-notifications';

/** Relaunches the app on a phone with this permission, whose member gives `answer` to the system's dialog. */
export async function relaunchWithPermission(
  page: Page,
  permission: NotificationPermission,
  answer: NotificationPermission = 'granted',
): Promise<void> {
  await page.evaluate(
    (values) => {
      localStorage.setItem('crewglow-preview.notificationPermission', values.permission);
      localStorage.setItem('crewglow-preview.notificationPermissionAnswer', values.answer);
    },
    { permission, answer },
  );
  await page.reload();
}

/** Relaunches the app as a tap on a notification does. */
export async function relaunchWithTap(page: Page, data: NotificationData): Promise<void> {
  await page.evaluate(
    (tap) => localStorage.setItem('crewglow-preview.notificationTap', tap),
    JSON.stringify(data),
  );
  await page.reload();
}
