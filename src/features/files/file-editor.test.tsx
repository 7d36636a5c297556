import { screen, userEvent } from '@testing-library/react-native';
import type { FileItem } from '@/api/files.api';
import { getRequests, mockApi } from '../../../test/api-mock';
import { buildFileItem } from '../../../test/fixtures/files';
import { buildUser } from '../../../test/fixtures/members';
import { navigateTo, renderApp } from '../../../test/render-app';

async function openEditor(item: FileItem) {
  mockApi('get', '/admin/file-items/{id}', item);
  mockApi('patch', '/admin/file-items/{id}', item);
  await renderApp({ user: buildUser({ role: 'admin' }) });
  await navigateTo('FileEditor', { fileItemId: item.id });
}

describe('file editor', () => {
  it('sends only the field that the admin changed', async () => {
    await openEditor(buildFileItem());
    await userEvent.paste(await screen.findByLabelText('Title'), 'Truck manual');

    await userEvent.press(screen.getByRole('button', { name: 'Save changes' }));

    await screen.findByText('Saved');
    expect(getRequests('patch', '/admin/file-items/{id}')[0]?.body).toEqual({ title: 'Truck manual' });
  });

  it('shows the selected directory when it is not among the first suggestions', async () => {
    const items = Array.from({ length: 12 }, (_, index) => ({ name: `Depot ${index + 1}`, itemCount: 1 }));
    mockApi('get', '/admin/file-directories', { items, nextCursor: null });

    await openEditor(buildFileItem({ directoryName: 'Depot 12' }));

    expect(await screen.findByRole('radio', { name: 'Depot 12' })).toBeChecked();
  });
});
