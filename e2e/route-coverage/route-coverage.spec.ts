import { readCapturedRoutes } from '../support/route-coverage';
import { expect, launchApp, test } from '../support/test';

test('every route has a screenshot', async ({ page }) => {
  await launchApp(page, null);
  const routeNames = await page.evaluate(() => window.routeInspector.routeNames);
  const capturedRoutes = await readCapturedRoutes();

  const uncapturedRoutes = routeNames.filter((routeName) => !capturedRoutes.includes(routeName));

  expect(uncapturedRoutes).toEqual([]);
});
