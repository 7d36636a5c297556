import dayjs from 'dayjs';
import { callApi, createMember, createSession, createTag } from '../support/api';
import { createEntrant, createRaffle } from '../support/raffles';
import {
  chooseAudience,
  expect,
  getButton,
  getText,
  launchApp,
  openAdminSection,
  test,
} from '../support/test';

test('acceptance check 10: a draw picks one of three entrants and cannot be repeated', async ({ page }) => {
  const tag = await createTag('Raffle');
  const title = `Draw for ${tag.name}`;
  const raffle = await createRaffle(tag.id, { title, drawAt: dayjs().add(1, 'hour').toISOString() });
  for (const name of ['Ada Stone', 'Ben Stone', 'Cy Stone']) {
    await createEntrant(raffle, name);
  }
  const admin = await createSession('lia');
  const secondPage = await page.context().newPage();
  for (const adminPage of [secondPage, page]) {
    await launchApp(adminPage, admin);
    await openAdminSection(adminPage, 'Raffles');
    await getButton(adminPage, `Draw now: ${title}`).click();
  }

  await getButton(page, 'Draw winner').click();

  await expect(page.getByRole('dialog').getByRole('heading', { name: /^(Ada|Ben|Cy) Stone$/ })).toBeVisible();
  const { status } = await callApi(admin, 'get', '/admin/raffles/{id}', { params: { id: raffle.id } });
  expect(status).toBe('drawn');

  await getButton(secondPage, 'Draw winner').click();
  await expect(getText(secondPage, 'This raffle has already been drawn')).toBeVisible();
});

test('a member enters a raffle that an admin has published', async ({ page }) => {
  const tag = await createTag('Raffle');
  const member = await createMember({ tagIds: [tag.id] });
  await launchApp(page, await createSession('lia'));
  await openAdminSection(page, 'Raffles');
  await getButton(page, 'New raffle').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Autumn draw');
  await page.getByRole('textbox', { name: 'Prize' }).fill('Umbrella');
  await chooseAudience(page, tag.name);
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Raffle published')).toBeVisible();

  await launchApp(page, member, '/raffles');
  await getButton(page, 'Enter · +2 points: Autumn draw').click();

  await expect(getText(page, "You're in")).toBeVisible();
  expect(await callApi(member, 'get', '/me')).toMatchObject({ pointBalance: 2 });
});

test('a raffle that is on screen at its draw time turns into the result', async ({ page }) => {
  const raffle = await createRaffle((await createTag('Raffle')).id);
  const entrant = await createEntrant(raffle, 'Ada Stone');
  await callApi(await createSession('lia'), 'patch', '/admin/raffles/{id}', {
    params: { id: raffle.id },
    body: { drawAt: dayjs().add(6, 'second').toISOString() },
  });

  await launchApp(page, entrant, `/raffles/${raffle.id}`);

  await expect(page.getByRole('heading', { name: 'You won!' })).toBeVisible();
});
