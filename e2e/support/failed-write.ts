import type { Locator, Page, Route } from '@playwright/test';
import { captureScreen, fulfillJson, interceptApi } from './screenshots';
import { expect } from './test';

interface FailedWriteCapture {
  name: string;
  apiPath: string | RegExp;
  /** The button that sends the write. */
  button: Locator;
}

/** Captures a write while its response is outstanding, and again after that response is a 500. */
export async function captureFailedWrite(
  page: Page,
  { name, apiPath, button }: FailedWriteCapture,
): Promise<void> {
  const pendingRoutes: Route[] = [];
  await interceptApi(page, apiPath, (route) =>
    route.request().method() === 'GET' ? route.fallback() : pendingRoutes.push(route),
  );
  await button.click();
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await captureScreen(page, `${name}-sending`);

  await Promise.all(
    pendingRoutes.map((route) => fulfillJson(route, { code: 'internal_error', message: '' }, 500)),
  );
  await expect(page.getByRole('alert').last()).toBeVisible();
  await captureScreen(page, `${name}-failed`);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}
