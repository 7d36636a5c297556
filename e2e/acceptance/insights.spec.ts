import { createSession } from '../support/api';
import { openOverview, openSearch, typeSearch } from '../support/insights';
import { createTeam, publishPost } from '../support/posts';
import { expect, getButton, test } from '../support/test';

test("search opens a post of the member's team, leaves out another team's and remembers the text", async ({
  page,
}) => {
  const south = await createTeam('South');
  const north = await createTeam('North');
  await publishPost(south.tag, { body: 'The crêperie van visits South' });
  await publishPost(north.tag, { body: 'The crêperie van visits North' });
  await openSearch(page, south.member);

  await typeSearch(page, 'CREPER');
  const results = page.getByRole('button', { name: /van visits/ });
  await expect(results).toHaveText([/South/]);
  await results.click();
  await expect(page.getByRole('heading', { name: 'Post', exact: true })).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Clear search').click();
  await expect(page.getByRole('button', { name: 'CREPER' })).toBeVisible();
});

test('"Needs you" on the overview leads to the work', async ({ page }) => {
  await openOverview(page, await createSession('alex'));

  await page.getByRole('button', { name: /to review/ }).click();

  await expect(page.getByRole('heading', { name: 'Redemptions', exact: true })).toBeVisible();
});
