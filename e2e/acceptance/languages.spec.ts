import { callApi, createMember } from '../support/api';
import { chooseOption, openProfile } from '../support/members';
import { expect, test } from '../support/test';

test('a language chosen in Profile applies at once, reaches the server and outlasts a restart', async ({
  page,
}) => {
  const session = await createMember();
  await openProfile(page, session);

  await page.getByRole('button', { name: 'Language' }).click();
  await chooseOption(page, 'Português (Brasil)');

  await expect(page.getByRole('heading', { name: 'Perfil' })).toBeVisible();
  await expect.poll(() => callApi(session, 'get', '/me')).toMatchObject({ language: 'pt-BR' });
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Loja' })).toBeVisible();
});
