import type { AdminTasks } from '../../src/api/insights.api';
import { createSession } from '../support/api';
import { openOverview, openSearch, typeSearch } from '../support/insights';
import { captureScreen, captureStates, fulfillJson, interceptApi, scrollBy } from '../support/screenshots';
import { expect, getButton, getText, test } from '../support/test';

const NO_TASKS: AdminTasks = {
  setup: { hasTags: true, hasInvitedMembers: true, hasPublishedPost: true },
  pendingRedemptionCount: 0,
  oldestPendingRedemptionAt: null,
  reportedCommentCount: 0,
  outOfStockItemCount: 0,
  neverSignedInCount: 0,
  mustReads: [],
};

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

test('overview', async ({ page }) => {
  await openOverview(page, await createSession('alex'));
  await expect(getText(page, 'Reach by region')).toBeVisible();
  await captureScreen(page, 'overview/figures');

  await getButton(page, 'Change the kind of tag').click();
  await captureScreen(page, 'overview/reach-picker');
  await page.getByRole('radio', { name: 'Sector' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  for (const dayCount of [7, 30, 90]) {
    await getText(page, `${dayCount} days`).click();
    await scrollBy(page, 2_000);
    await captureScreen(page, `overview/charts-${dayCount}-days`);
  }
});

test('overview on a small phone with nothing to do', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await interceptApi(page, '/admin/tasks', (route) => fulfillJson(route, NO_TASKS));
  await openOverview(page, await createSession('alex'));
  await expect(getText(page, 'Reach by region')).toBeVisible();
  await captureScreen(page, 'overview/small-phone');
  await scrollBy(page, 400);
  await captureScreen(page, 'overview/caught-up');
});

test('overview states', async ({ page }) => {
  const session = await createSession('alex');
  await captureStates(page, {
    name: 'overview/figures',
    apiPath: '/admin/tasks',
    emptyBody: { ...NO_TASKS, setup: { hasTags: true, hasInvitedMembers: false, hasPublishedPost: false } },
    openScreen: () => openOverview(page, session),
  });
});
