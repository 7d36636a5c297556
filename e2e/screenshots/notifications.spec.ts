import type { Page } from '@playwright/test';
import type { Schemas } from '@/api/types';
import { createSession } from '../support/api';
import { captureFailedWrite } from '../support/failed-write';
import { LONG_NAME } from '../support/members';
import { relaunchWithPermission } from '../support/notifications';
import { capturePagingStates } from '../support/paging-states';
import { captureScreen, captureStates, fulfillJson, interceptApi, scrollBy } from '../support/screenshots';
import { expect, getButton, getText, launchApp, pickDateTime, test } from '../support/test';

async function openInbox(page: Page): Promise<void> {
  await launchApp(page, await createSession('sam'), '/notifications');
  await expect(page.getByRole('heading', { name: 'Notifications', exact: true })).toBeVisible();
}

async function openSettings(page: Page): Promise<void> {
  await openInbox(page);
  await getButton(page, 'Notification settings').click();
}

test('inbox', async ({ page }) => {
  await openInbox(page);
  await expect(getButton(page, 'Mark all as read')).toBeVisible();
  await captureScreen(page, 'notifications/inbox');

  await scrollBy(page, 900);
  await captureScreen(page, 'notifications/inbox-older');

  await captureFailedWrite(page, {
    name: 'notifications/mark-all-read',
    apiPath: '/notifications/read',
    button: getButton(page, 'Mark all as read'),
  });
});

test('inbox with long names', async ({ page }) => {
  const notification: Schemas['Notification'] = {
    id: 'comment',
    kind: 'comment',
    subject: LONG_NAME,
    person: { id: 'person', name: LONG_NAME, photoFileId: null, photoUrl: null },
    commentCount: 1_204,
    url: 'crewglow://feed',
    isRead: false,
    createdAt: new Date().toISOString(),
  };
  const items = (['comment', 'raffle_win', 'redemption_rejected', 'event_cancelled'] as const).map(
    (kind) => ({
      ...notification,
      id: kind,
      kind,
      person: kind === 'comment' ? notification.person : null,
    }),
  );
  await interceptApi(page, '/notifications', (route) => fulfillJson(route, { items, nextCursor: null }));
  await openInbox(page);
  await captureScreen(page, 'notifications/inbox-long-names');
});

test('inbox states', async ({ page }) => {
  await captureStates(page, {
    name: 'notifications/inbox',
    apiPath: '/notifications',
    openScreen: () => openInbox(page),
  });
});

test('inbox pages', async ({ page }) => {
  await capturePagingStates(page, {
    name: 'notifications/inbox',
    apiPath: '/notifications',
    openScreen: () => openInbox(page),
  });
});

test('settings', async ({ page }) => {
  await openSettings(page);
  await expect(page.getByRole('switch', { name: 'Quiet hours' })).toBeChecked();
  await captureScreen(page, 'notifications/settings');

  await pickDateTime(page, 'Until', '21:30');
  await expect(getText(page, "Start and end can't be the same")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Until: 21:30' })).toBeVisible();
  await captureScreen(page, 'notifications/settings-invalid');

  await captureFailedWrite(page, {
    name: 'notifications/settings',
    apiPath: '/me/notification-settings',
    button: page.getByRole('switch', { name: 'Redemptions' }),
  });
});

test('settings states', async ({ page }) => {
  await captureStates(page, {
    name: 'notifications/settings',
    apiPath: '/me/notification-settings',
    openScreen: () => openSettings(page),
    emptyBody: null,
  });
});

test('permission', async ({ page }) => {
  await launchApp(page, await createSession('sam'));
  await relaunchWithPermission(page, 'undetermined', 'denied');
  await expect(page.getByRole('heading', { name: 'Stay in the loop' })).toBeVisible();
  await captureScreen(page, 'notifications/permission-explanation');

  await getButton(page, 'Not now').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Profile').click();
  await expect(getText(page, 'Turn on notifications')).toBeVisible();
  await captureScreen(page, 'notifications/permission-prompt');

  await getButton(page, 'Turn on').click();
  await expect(getText(page, 'Notifications are off')).toBeVisible();
  await captureScreen(page, 'notifications/permission-denied');
});
