import type { Page } from '@playwright/test';
import { callApi, createMember, createSession, createTag, type Session } from '../support/api';
import { relaunchWithPermission, relaunchWithTap } from '../support/notifications';
import { expect, getButton, getText, launchApp, pickDateTime, test } from '../support/test';

const POST_BODY = 'The canteen opens at six from Monday.';

async function countNotifications(session: Session, title: string): Promise<number> {
  const { items } = await callApi(session, 'get', '/notifications');
  return items.filter(({ subject }) => subject === title).length;
}

/** Publishes a post to a new member and waits until it is in their inbox. */
async function createNotifiedMember() {
  const tag = await createTag('Inbox');
  const session = await createMember({ tagIds: [tag.id] });
  const post = await callApi(await createSession('lia'), 'post', '/admin/posts', {
    body: { type: 'text', title: 'Canteen hours', body: POST_BODY, status: 'published', tagIds: [tag.id] },
  });
  await expect.poll(() => countNotifications(session, 'Canteen hours')).toBe(1);
  return { session, post };
}

async function openSettings(page: Page): Promise<void> {
  await getButton(page, /^Notifications/).click();
  await getButton(page, 'Notification settings').click();
}

test('a notification behind the bell opens its post', async ({ page }) => {
  const { session } = await createNotifiedMember();
  await launchApp(page, session);

  await getButton(page, 'Notifications, 1 unread').click();
  await getButton(page, /^Unread, Lia Moreno posted, Canteen hours/).click();

  await expect(getText(page, POST_BODY)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Lia Moreno posted, Canteen hours/)).toBeVisible();
});

test('"Mark all as read" clears the bell', async ({ page }) => {
  const { session } = await createNotifiedMember();
  await launchApp(page, session);
  await getButton(page, 'Notifications, 1 unread').click();

  await getButton(page, 'Mark all as read').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a tap on a push opens its post from a cold start', async ({ page }) => {
  const { session, post } = await createNotifiedMember();
  await launchApp(page, session);

  await relaunchWithTap(page, { url: `crewglow://posts/${post.id}`, userId: session.user.id });

  await expect(getText(page, POST_BODY)).toBeVisible();
});

test('a link to a hidden post says that it is not available', async ({ page }) => {
  const { post } = await createNotifiedMember();

  await launchApp(page, await createMember(), `/posts/${post.id}`);

  await expect(getText(page, 'No longer available')).toBeVisible();
});

test('switches and quiet hours are saved', async ({ page }) => {
  const session = await createMember();
  await launchApp(page, session);
  await openSettings(page);

  await page.getByRole('switch', { name: 'New polls' }).click();
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await pickDateTime(page, 'Until', '06:30');

  await expect
    .poll(() => callApi(session, 'get', '/me/notification-settings'))
    .toMatchObject({
      topics: expect.arrayContaining([{ topic: 'poll', isEnabled: false }]),
      quietHours: { isEnabled: true, startTime: '22:00', endTime: '06:30' },
    });
});

test('after a denial Profile offers the settings until notifications are allowed', async ({ page }) => {
  await launchApp(page, await createMember());
  await relaunchWithPermission(page, 'undetermined', 'denied');
  await getButton(page, 'Turn on').click();
  await getButton(page, 'Profile').click();

  await getButton(page, 'Open settings').click();

  await expect(getText(page, 'Notifications are off')).toBeHidden();
});
