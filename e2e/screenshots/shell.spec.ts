import { createSession } from '../support/api';
import { captureScreen, fulfillJson, interceptApi } from '../support/screenshots';
import { expect, getButton, launchApp, test } from '../support/test';

test('crash screen', async ({ page }) => {
  await interceptApi(page, '/feed', (route) => fulfillJson(route, { items: [null], nextCursor: null }));
  await launchApp(page, await createSession('sam'));
  await expect(getButton(page, 'Restart')).toBeVisible();
  await captureScreen(page, 'shell/crash');
});
