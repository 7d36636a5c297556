import type { Locator, Page, Route } from '@playwright/test';
import { fulfillJson, interceptApi, scrollBy } from './screenshots';
import { expect } from './test';

/** Node 20 has no `Promise.withResolvers`. */
export function createDeferred(): { promise: Promise<void>; resolve: () => void } {
  let resolvePromise: () => void;
  const promise = new Promise<void>((resolve) => (resolvePromise = resolve));
  return { promise, resolve: () => resolvePromise() };
}

export function failRequest(route: Route): Promise<void> {
  return fulfillJson(route, { code: 'internal_error', message: '' }, 500);
}

/** Suspends the writes to `pathPattern`. Returns the function that answers them with a 500 and waits for the toast. */
export async function suspendWrites(page: Page, pathPattern: string | RegExp): Promise<() => Promise<void>> {
  const response = createDeferred();
  await interceptApi(page, pathPattern, (route) =>
    route.request().method() === 'GET'
      ? route.fallback()
      : response.promise.then(() => failRequest(route)),
  );
  return async function failWrites() {
    response.resolve();
    await expect(page.getByText('Something went wrong. Try again.')).toBeVisible();
  };
}

/** A list mounts only the rows near the screen, so it is scrolled in steps of `stepDistance`. */
export async function scrollUntilVisible(page: Page, target: Locator, stepDistance: number): Promise<void> {
  await expect(async () => {
    await scrollBy(page, stepDistance);
    await expect(target).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}
