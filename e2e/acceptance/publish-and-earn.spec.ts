import { createMember } from '../support/api';
import { PHOTO_PATH } from '../support/members';
import { createTeam, getCardLikeButton, getMessageField, openNewPost } from '../support/posts';
import { signInWithCode } from '../support/sign-in';
import { chooseAudience, chooseFiles, expect, getButton, getText, launchApp, test } from '../support/test';

const MESSAGE = 'The new distribution centre opens on Monday';

test('an admin publishes a photo to South, a South member earns a point on it, and North cannot reach it', async ({
  page,
}) => {
  const [south, north] = [await createTeam('South'), await createTeam('North')];
  const admin = await createMember({ role: 'admin' });

  const postId = await test.step('the admin signs in and publishes', async () => {
    await launchApp(page, null);
    await signInWithCode(page, admin.user.email);
    await openNewPost(page);
    await getMessageField(page).fill(MESSAGE);
    await chooseFiles(page, getButton(page, 'Add photos'), PHOTO_PATH);
    await expect(getButton(page, 'Remove icon.png')).toBeVisible();
    await chooseAudience(page, south.tag.name);
    const creation = page.waitForResponse((response) => response.url().endsWith('/admin/posts'));
    await getButton(page, 'Publish').click();
    await expect(getText(page, 'Post published')).toBeVisible();
    return (await (await creation).json()).id;
  });

  await test.step('the South member signs in, sees the photo and likes it', async () => {
    await launchApp(page, null);
    await signInWithCode(page, south.member.user.email);
    const photo = page
      .getByRole('article')
      .filter({ hasText: MESSAGE })
      .locator('img[src*="/media/"]')
      .last();
    await expect(photo).toHaveJSProperty('naturalWidth', 1_024);
    await getCardLikeButton(page, MESSAGE).click();
    await expect(getButton(page, '1 point')).toBeVisible();
  });

  await test.step('the North member finds it neither by its link nor in the feed', async () => {
    await launchApp(page, north.member, `/posts/${postId}`);
    await expect(getText(page, 'No longer available')).toBeVisible();
    await getButton(page, 'Go back').click();
    await expect(page.getByRole('article').first()).toBeVisible();
    await expect(getText(page, MESSAGE)).toHaveCount(0);
  });
});
