import { screen, userEvent } from '@testing-library/react-native';
import { mockApi } from '../../../../test/api-mock';
import { buildCertificate } from '../../../../test/fixtures/courses';
import { buildUser } from '../../../../test/fixtures/members';
import { navigateTo, renderApp } from '../../../../test/render-app';

describe('certificate look-up', () => {
  it('hides the result once the field holds another code', async () => {
    mockApi('get', '/admin/certificates/{code}', buildCertificate());
    await renderApp({ user: buildUser({ role: 'admin' }) });
    await navigateTo('CertificateLookup');
    await userEvent.paste(screen.getByLabelText('Certificate code'), '7KQ4M2XD');
    await userEvent.press(screen.getByRole('button', { name: 'Look up' }));
    await screen.findByText('This certificate is genuine');

    await userEvent.paste(screen.getByLabelText('Certificate code'), 'ABC');

    expect(screen.queryByText('This certificate is genuine')).toBeNull();
  });
});
