import type { Locator, Page, Route } from '@playwright/test';
import { captureScreen, fulfillJson, interceptApi, scrollBy } from './screenshots';
import { expect, getButton, getText } from './test';

interface PagingCapture {
  name: string;
  apiPath: string;
  /** Launches the app and goes to a list that has more than one page. */
  openScreen: () => Promise<void>;
  /** Requested from the server as `limit`, for a list whose demo data fits in one default page. */
  pageSize?: number;
}

/** Captures a list's next-page, failed next-page and end states. */
export async function capturePagingStates(
  page: Page,
  { name, apiPath, openScreen, pageSize }: PagingCapture,
): Promise<void> {
  const pendingRoutes: Route[] = [];
  await interceptApi(page, apiPath, (route) => {
    const url = new URL(route.request().url());
    if (pageSize) {
      url.searchParams.set('limit', String(pageSize));
    }
    return url.searchParams.get('cursor') ? pendingRoutes.push(route) : route.fallback({ url: url.href });
  });

  async function fulfillNextPage(body: object, status: number) {
    await expect.poll(() => pendingRoutes.length).toBe(1);
    await Promise.all(pendingRoutes.splice(0).map((route) => fulfillJson(route, body, status)));
  }

  async function captureListEnd(stateName: string, marker: Locator) {
    await expect(async () => {
      await scrollBy(page, 20_000);
      await expect(marker).toBeInViewport({ ratio: 1, timeout: 1_000 });
    }).toPass();
    await captureScreen(page, `${name}-${stateName}`);
  }

  await openScreen();
  await expect(async () => {
    await scrollBy(page, 20_000);
    expect(pendingRoutes).toHaveLength(1);
  }).toPass();
  await captureListEnd('next-page', page.getByRole('progressbar', { name: 'Loading' }).last());
  await fulfillNextPage({ code: 'internal_error', message: '' }, 500);
  await captureListEnd('next-page-error', getText(page, "Couldn't load more"));
  await getButton(page, 'Try again').click();
  await fulfillNextPage({ items: [], nextCursor: null }, 200);
  await captureListEnd('end', getText(page, "That's everything"));
}
