import { callApi, createSession } from '../support/api';
import { chooseCommentAction, createCommentedPost } from '../support/moderation';
import { expect, getButton, getText, launchApp, openAdminSection, test } from '../support/test';

test('an admin removes a reported comment, which takes its points back and enters the audit log', async ({
  page,
}) => {
  const { member, author, post } = await createCommentedPost('Dana Reed', 'Buy my bike');
  await launchApp(page, member);
  await getText(page, post.body).click();
  await chooseCommentAction(page, 'Dana Reed', 'Report comment');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await getButton(page, 'Send report').click();
  await expect(getText(page, 'Thank you. The admins will review it')).toBeVisible();

  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Moderation');
  await getButton(page, 'Remove the comment by Dana Reed').click();
  await getButton(page, 'Remove').click();

  await expect(getText(page, 'Buy my bike')).toHaveCount(0);
  expect(await callApi(author, 'get', '/me')).toMatchObject({ pointBalance: 0 });
  await openAdminSection(page, 'Audit log');
  await page.getByRole('radio', { name: 'Moderation' }).click();
  await expect(getText(page, /Alex Rivera.+removed a comment by.+Dana Reed/)).toBeVisible();
});

test("a blocked author's comment is hidden until the member unblocks them in Profile", async ({ page }) => {
  const { member, post } = await createCommentedPost('Kim Vance', 'Not again');
  await launchApp(page, member);
  await getText(page, post.body).click();

  await chooseCommentAction(page, 'Kim Vance', 'Block Kim Vance');
  await getButton(page, 'Block').click();
  await expect(getText(page, 'Not again')).toHaveCount(0);

  await getButton(page, 'Back').click();
  await getButton(page, 'Profile').click();
  await page.getByRole('button', { name: 'Blocked people' }).click();
  await getButton(page, 'Unblock Kim Vance').click();
  await expect(getText(page, "You haven't blocked anyone")).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getText(page, post.body).click();
  await expect(getText(page, 'Not again')).toBeVisible();
});

test('an admin dismisses a report, which leaves the comment', async ({ page }) => {
  const { member, post } = await createCommentedPost('Lee Hart', 'See you there');
  await launchApp(page, member);
  await getText(page, post.body).click();
  await chooseCommentAction(page, 'Lee Hart', 'Report comment');
  await page.getByRole('radio', { name: 'Something else' }).click();
  await getButton(page, 'Send report').click();
  await expect(getText(page, 'Thank you. The admins will review it')).toBeVisible();

  await launchApp(page, await createSession('alex'));
  await openAdminSection(page, 'Moderation');
  await getButton(page, 'Dismiss the reports of the comment by Lee Hart').click();

  await expect(getText(page, 'Reports dismissed. The comment stays')).toBeVisible();
  expect(await callApi(member, 'get', '/posts/{id}', { params: { id: post.id } })).toMatchObject({
    commentCount: 1,
  });
});
