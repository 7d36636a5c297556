import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { TOKEN_KEY } from '@/features/shell/session';
import { getRequests, mockApi, mockNetworkError } from '../../../test/api-mock';
import { buildUser } from '../../../test/fixtures/members';
import { renderApp } from '../../../test/render-app';

const SESSION = { token: 'new-token', user: buildUser({ isProfileComplete: false }) };

async function openCodeStep() {
  mockApi('post', '/auth/code', undefined);
  const services = await renderApp({ user: null });
  await userEvent.paste(screen.getByLabelText('E-mail address'), 'sam@example.com');
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return { services, codeInput: await screen.findByLabelText('6-digit code') };
}

describe('the code step', () => {
  it('keeps the token in secure storage', async () => {
    mockApi('post', '/auth/verify', SESSION);
    mockApi('get', '/company-settings', {
      companyName: 'Example Ltd',
      termsUrl: 'https://example.com/terms',
      privacyPolicyUrl: null,
      contactEmail: null,
    });
    const { services, codeInput } = await openCodeStep();

    // userEvent would go on to blur the input, which a successful sign-in has unmounted.
    fireEvent.changeText(codeInput, '482913');

    await screen.findByText('I accept the terms of use');
    expect(await services.secureStorage.getItem(TOKEN_KEY)).toBe('new-token');
  });

  it('sends no incomplete code', async () => {
    const { codeInput } = await openCodeStep();
    await userEvent.paste(codeInput, '482');

    await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    await screen.findByText('Enter all 6 digits');
    expect(getRequests('post', '/auth/verify')).toEqual([]);
  });

  it('keeps the code when the server cannot be reached', async () => {
    mockNetworkError('post', '/auth/verify');
    const { codeInput } = await openCodeStep();

    await userEvent.paste(codeInput, '482913');

    await screen.findByText('Connection needed to sign in');
    expect(codeInput).toHaveDisplayValue('482913');
  });
});
