import dayjs from 'dayjs';
import { callApi, createMember, createSession } from '../support/api';
import { createTeam, getMessageField, openNewPost, publishPost } from '../support/posts';
import { pickRowTime } from '../support/reach';
import { chooseAudience, expect, getButton, getText, launchApp, test } from '../support/test';

test('a must-read post stays in the shortcut row until the member confirms it', async ({ page }) => {
  const { tag, member } = await createTeam();
  const admin = await createMember({ role: 'admin' });
  await launchApp(page, admin);
  await openNewPost(page);
  await getMessageField(page).fill('Use door B from Monday');
  await chooseAudience(page, tag.name);
  await page.getByRole('switch', { name: 'Must-read' }).click();
  await pickRowTime(page, 'Pin above the feed', dayjs().add(3, 'day'));
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Fill this in')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Door A is closed');
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Post published')).toBeVisible();

  await launchApp(page, member);
  await expect(getButton(page, /^Door A is closed Pinned until/)).toBeVisible();
  // The demo company's two must-read posts for everyone are owed as well.
  await getButton(page, '3 posts must-read').click();
  await getButton(page, /Door A is closed/).click();
  await getButton(page, "I've read this").click();
  await expect(getText(page, "You confirmed that you've read this")).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Door A is closed')).toHaveCount(0);
  await getButton(page, 'Back').click();

  await expect(getButton(page, '2 posts must-read')).toBeVisible();
});

test('a post that arrives at the top of the feed is reported as seen', async ({ page }) => {
  const { tag, member } = await createTeam();
  await page.clock.install();
  await launchApp(page, member);
  await expect(page.getByRole('article').first()).toBeVisible();
  const post = await publishPost(tag);
  const admin = await createSession('lia');

  await page.clock.fastForward('01:00');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  await expect(getText(page, 'Gate B is open again')).toBeVisible();

  await expect
    .poll(async () => {
      await page.clock.fastForward('00:10');
      return (await callApi(admin, 'get', '/admin/posts/{id}/reach', { params: { id: post.id } })).total;
    })
    .toMatchObject({ audienceCount: 1, seenCount: 1, openedCount: 0 });
});
