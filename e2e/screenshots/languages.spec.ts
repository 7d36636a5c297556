import { createMember } from '../support/api';
import { chooseOption, openProfile } from '../support/members';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const LANGUAGES = [
  { code: 'pt-BR', name: 'Português (Brasil)', storeTab: 'Loja' },
  { code: 'es', name: 'Español', storeTab: 'Tienda' },
];

test('language sheet', async ({ page }) => {
  await openProfile(page, await createMember());
  await page.getByRole('button', { name: 'Language' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'languages/sheet');
});

for (const { code, name, storeTab } of LANGUAGES) {
  test(`profile, feed and store in ${code}`, async ({ page }) => {
    await openProfile(page, await createMember());
    await page.getByRole('button', { name: 'Language' }).click();
    await chooseOption(page, name);
    await expect(page.getByRole('heading', { name: 'Perfil' })).toBeVisible();
    await captureScreen(page, `languages/${code}-profile`);

    await page.goto('/');
    await expect(page.getByRole('tab', { name: storeTab })).toBeVisible();
    await captureScreen(page, `languages/${code}-feed`);

    await page.getByRole('tab', { name: storeTab }).click();
    await captureScreen(page, `languages/${code}-store`);
  });
}
