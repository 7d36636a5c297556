import type { Page } from '@playwright/test';
import type { AdminTasks, Overview } from '@/api/insights.api';
import { callApi, createSession } from '../support/api';
import { openOverview } from '../support/insights';
import { captureScreen, captureStates, fulfillJson, interceptApi } from '../support/screenshots';
import { expect, getButton, getText, test } from '../support/test';

const NO_TASKS: AdminTasks = {
  setup: { hasTags: true, hasInvitedMembers: true, hasPublishedPost: true },
  pendingRedemptionCount: 0,
  approvedRedemptionCount: 0,
  oldestPendingRedemptionAt: null,
  reportedCommentCount: 0,
  outOfStockItemCount: 0,
  neverSignedInCount: 0,
  mustReads: [],
};

function scrollToText(page: Page, text: string): Promise<void> {
  return getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Opens the Overview with nothing to do, and with the real figures after `changeOverview`. */
async function openChangedOverview(
  page: Page,
  changeOverview: (overview: Overview) => Overview,
): Promise<void> {
  const session = await createSession('alex');
  const overview = changeOverview(await callApi(session, 'get', '/admin/overview'));
  await interceptApi(page, '/admin/tasks', (route) => fulfillJson(route, NO_TASKS));
  await interceptApi(page, '/admin/overview', (route) => fulfillJson(route, overview));
  await openOverview(page, session);
  await expect(getText(page, "You're all caught up")).toBeVisible();
}

test('overview', async ({ page }) => {
  await openOverview(page, await createSession('alex'));
  await expect(getText(page, 'Reach by region')).toBeVisible();
  await captureScreen(page, 'overview/figures');

  await getButton(page, 'Change the kind of tag').click();
  await captureScreen(page, 'overview/reach-picker');
  await page.getByRole('radio', { name: 'Sector' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await scrollToText(page, 'Quick actions');
  await captureScreen(page, 'overview/tasks');

  for (const dayCount of [7, 30, 90]) {
    await page
      .getByRole('tab', { name: `${dayCount} days` })
      .last()
      .click();
    await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
    await scrollToText(page, 'Points, running total');
    await captureScreen(page, `overview/charts-${dayCount}-days`);
  }
});

test('overview of a large company with a long tag name', async ({ page }) => {
  const name = 'Northern coast and the offshore islands '.repeat(3);
  await openChangedOverview(page, (overview) => ({
    ...overview,
    memberCount: 48_200,
    activeMemberCount: 39_514,
    certificateCount: 12_318,
    tags: overview.tags.map((tag, index) => ({
      ...tag,
      dimension: 'region',
      name: index === 0 ? name : `District ${index}`,
      memberCount: 12_000,
      reachedMemberCount: 6_100 + 350 * index,
    })),
  }));
  await captureScreen(page, 'overview/large-company');
});

test('overview without activity', async ({ page }) => {
  const totals = { activeMemberCount: 0, certificateCount: 0, issuedPoints: 0, spentPoints: 0 };
  await openChangedOverview(page, (overview) => ({
    ...overview,
    ...totals,
    days: overview.days.map(({ date }) => ({ date, ...totals })),
    tags: [],
  }));
  await scrollToText(page, 'Certificates per day');
  await captureScreen(page, 'overview/charts-empty');
});

test('overview before the first count', async ({ page }) => {
  await openChangedOverview(page, (overview) => ({ ...overview, computedAt: null }));
  await captureScreen(page, 'overview/figures-pending');
});

test('overview whose figures fail', async ({ page }) => {
  await interceptApi(page, '/admin/overview', (route) =>
    fulfillJson(route, { code: 'internal_error', message: '' }, 500),
  );
  await openOverview(page, await createSession('alex'));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(getText(page, 'Needs you')).toBeVisible();
  await captureScreen(page, 'overview/figures-error');
});

test('overview states', async ({ page }) => {
  const session = await createSession('alex');
  await captureStates(page, {
    name: 'overview/screen',
    apiPath: '/admin/tasks',
    emptyBody: { ...NO_TASKS, setup: { hasTags: true, hasInvitedMembers: false, hasPublishedPost: false } },
    openScreen: () => openOverview(page, session),
  });
});
