import { createSession } from '../support/api';
import { openSearch, typeSearch } from '../support/insights';
import { captureScreen, captureStates, scrollBy } from '../support/screenshots';
import { expect, getButton, getText, test } from '../support/test';

test('search', async ({ page }) => {
  await openSearch(page, await createSession('sam'));
  await captureScreen(page, 'search/start');

  await typeSearch(page, 'safe');
  await expect(page.getByRole('heading', { name: 'Courses' })).toBeVisible();
  await captureScreen(page, 'search/results');

  await typeSearch(page, 'an');
  await expect(getButton(page, 'See all: Posts')).toBeVisible();
  await captureScreen(page, 'search/many-results');
  await scrollBy(page, 2_000);
  await captureScreen(page, 'search/many-results-end');

  await getButton(page, 'See all: Files').click();
  await expect(page.getByRole('button', { name: /PDF/ }).first()).toBeVisible();
  await captureScreen(page, 'search/one-kind');

  await typeSearch(page, 'barbecue tongs');
  await expect(getButton(page, 'Search everything')).toBeVisible();
  await captureScreen(page, 'search/one-kind-empty');

  await getButton(page, 'Back').click();
  await getButton(page, 'Search').click();
  await expect(getText(page, 'Recent searches')).toBeVisible();
  await captureScreen(page, 'search/recent');
});

test('search states', async ({ page }) => {
  const session = await createSession('sam');
  await captureStates(page, {
    name: 'search/results',
    apiPath: '/search',
    emptyBody: { groups: [] },
    async openScreen() {
      await openSearch(page, session);
      await typeSearch(page, 'parking permit');
      await expect(page.getByRole('radio', { name: 'All' })).toBeVisible();
    },
  });
});
