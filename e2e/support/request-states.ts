import type { Locator, Page, Route } from '@playwright/test';
import { captureScreen, fulfillJson, interceptApi, scrollBy } from './screenshots';
import { expect, getText } from './test';

export function fulfillServerError(route: Route): Promise<void> {
  return fulfillJson(route, { code: 'internal_error', message: '' }, 500);
}

/** Leaves the first request to `apiPath` that `isMatch` accepts unanswered. */
async function holdRequest(page: Page, apiPath: string, isMatch: (route: Route) => boolean) {
  let heldRoute: Route | undefined;
  await interceptApi(page, apiPath, (route) =>
    !heldRoute && isMatch(route) ? (heldRoute = route) : route.fallback(),
  );
  return {
    isHeld: () => heldRoute !== undefined,
    async failRequest() {
      await (heldRoute && fulfillServerError(heldRoute));
    },
  };
}

interface WriteCapture {
  name: string;
  apiPath: string;
  submit: () => Promise<void>;
  /** Also captures the screen while the request is pending. */
  hasSendingState?: boolean;
}

/** Captures a screen after its write has failed with a 500. The request does not reach the server. */
export async function captureFailedWrite(
  page: Page,
  { name, apiPath, submit, hasSendingState }: WriteCapture,
): Promise<void> {
  const { isHeld, failRequest } = await holdRequest(
    page,
    apiPath,
    (route) => route.request().method() !== 'GET',
  );
  await submit();
  await expect.poll(isHeld).toBe(true);
  if (hasSendingState) {
    await captureScreen(page, `${name}-sending`);
  }
  await failRequest();
  await expect(page.getByText('Something went wrong. Try again.').first()).toBeVisible();
  await captureScreen(page, `${name}-failed`);
}

/** Captures the next-page, failed next-page and end states of a list that has more than one page. */
export async function capturePagingStates(
  page: Page,
  { name, apiPath, openScreen }: { name: string; apiPath: string; openScreen: () => Promise<void> },
): Promise<void> {
  const hasCursor = (route: Route) => Boolean(new URL(route.request().url()).searchParams.get('cursor'));
  await interceptApi(page, apiPath, (route) =>
    hasCursor(route) ? fulfillJson(route, { items: [], nextCursor: null }) : route.fallback(),
  );
  const { failRequest } = await holdRequest(page, apiPath, hasCursor);

  async function captureListEnd(stateName: string, marker: Locator) {
    await expect(async () => {
      await scrollBy(page, 20_000);
      await expect(marker).toBeInViewport({ ratio: 1, timeout: 1_000 });
    }).toPass();
    await captureScreen(page, `${name}-${stateName}`);
  }

  await openScreen();
  await captureListEnd('next-page', page.getByRole('progressbar', { name: 'Loading' }).last());
  await failRequest();
  await captureListEnd('next-page-error', getText(page, "Couldn't load more"));
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureListEnd('end', getText(page, "You're all caught up"));
}
