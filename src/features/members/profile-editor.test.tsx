import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getRequests, mockApi } from '../../../test/api-mock';
import { buildUser } from '../../../test/fixtures/members';
import { navigateTo, renderApp } from '../../../test/render-app';

const USER = buildUser({ birthdayDay: 14, birthdayMonth: 3 });

async function openEditor() {
  mockApi('patch', '/me', USER);
  await renderApp({ user: USER });
  await navigateTo('ProfileEditor');
}

/** Returns the body of the request. The app's report of its time zone uses the same route. */
async function saveProfile() {
  const getBodies = () =>
    getRequests('patch', '/me')
      .map(({ body }) => body)
      .filter((body) => !body.locale);
  await userEvent.press(screen.getByRole('button', { name: 'Save changes' }));
  await waitFor(() => expect(getBodies()).toHaveLength(1));
  return getBodies()[0];
}

describe('the profile editor', () => {
  it('sends only the field that was changed', async () => {
    await openEditor();
    await userEvent.press(screen.getByRole('switch', { name: 'Hide my birthday' }));

    expect(await saveProfile()).toEqual({ isBirthdayHidden: true });
  });

  it('sends a removed birthday as null', async () => {
    await openEditor();
    await userEvent.press(screen.getByRole('button', { name: /^Birthday/ }));
    await userEvent.press(await screen.findByText('Remove'));

    expect(await saveProfile()).toEqual({ birthdayDay: null, birthdayMonth: null });
  });
});
