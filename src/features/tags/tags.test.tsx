import { screen, userEvent } from '@testing-library/react-native';
import { getRequests, mockApi, mockApiError, mockApiTimeout } from '../../../test/api-mock';
import { buildUser } from '../../../test/fixtures/members';
import { navigateTo, renderApp, setOffline } from '../../../test/render-app';

const NORTH_TAG = {
  id: 'north',
  name: 'North',
  dimension: 'region',
  memberCount: 3,
  isUsedByContent: false,
} as const;

async function fillNewTagForm(name: string) {
  await renderApp({ user: buildUser({ role: 'admin' }) });
  await navigateTo('TagEditor');
  await userEvent.paste(screen.getByLabelText('Name'), name);
}

function pressCreate() {
  return userEvent.press(screen.getByRole('button', { name: 'Create tag' }));
}

describe('tag editor', () => {
  it('shows a duplicate name beside the field', async () => {
    mockApiError('post', '/admin/tags', 409, 'tag_exists');
    await fillNewTagForm('North');

    await pressCreate();

    expect(await screen.findByText('This tag already exists')).toBeOnTheScreen();
  });

  it('counts a name in code points', async () => {
    await fillNewTagForm('😀'.repeat(121));

    await pressCreate();

    expect(await screen.findByText('121/120')).toBeOnTheScreen();
  });

  it('sends nothing while offline', async () => {
    await fillNewTagForm('North');
    await setOffline();

    await pressCreate();

    await screen.findByText("You're offline");
    expect(getRequests('post', '/admin/tags')).toEqual([]);
  });

  it('reuses the idempotency key when a request that timed out is sent again', async () => {
    mockApiTimeout('post', '/admin/tags');
    await fillNewTagForm('North');
    await pressCreate();
    await screen.findByText('The server took too long to answer. Try again.');
    mockApi('post', '/admin/tags', NORTH_TAG);

    await pressCreate();

    const [firstRequest, secondRequest] = getRequests('post', '/admin/tags');
    expect(secondRequest?.idempotencyKey).toBe(firstRequest?.idempotencyKey ?? 'missing');
  });

  it('asks before discarding a typed name', async () => {
    await fillNewTagForm('North');

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('tag picker with 100 regions', () => {
  async function openPicker() {
    const items = Array.from({ length: 100 }, (_, index) => ({
      ...NORTH_TAG,
      id: `depot-${index + 1}`,
      name: `Depot ${index + 1}`,
    }));
    mockApi('get', '/admin/tags', { items, nextCursor: null });
    await renderApp({ user: buildUser({ role: 'superadmin' }) });
    await navigateTo('InviteMember');
    await userEvent.press(screen.getByRole('button', { name: 'Edit tags' }));
    await screen.findByText('Depot 1');
  }

  it('shows the first 12', async () => {
    await openPicker();

    expect(screen.getAllByText(/^Depot/)).toHaveLength(12);
  });

  it('shows the rest on request', async () => {
    await openPicker();

    await userEvent.press(screen.getByText('Show 88 more'));

    expect(screen.getAllByText(/^Depot/)).toHaveLength(100);
  });

  it('keeps showing a tag that was chosen from a search', async () => {
    await openPicker();
    await userEvent.paste(screen.getByLabelText('Search tags'), '99');
    await userEvent.press(screen.getByText('Depot 99'));

    await userEvent.clear(screen.getByLabelText('Search tags'));

    expect(screen.getByLabelText('Depot 99')).toBeChecked();
  });
});
