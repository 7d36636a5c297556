import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getRequests, mockApi, mockApiError } from '../../../test/api-mock';
import { buildUser } from '../../../test/fixtures/members';
import { buildRedemption, buildStoreItem } from '../../../test/fixtures/rewards';
import { buildSummary } from '../../../test/fixtures/summary';
import { navigateTo, renderApp } from '../../../test/render-app';

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('store item editor', () => {
  async function editField(label: string, text: string) {
    mockApi('get', '/admin/store-items/{id}', buildStoreItem({ stock: 3 }));
    mockApi('patch', '/admin/store-items/{id}', buildStoreItem());
    await renderApp({ user: buildUser({ role: 'admin' }) });
    await navigateTo('StoreItemEditor', { itemId: 'mug' });
    await userEvent.paste(await screen.findByLabelText(label), text);
  }

  async function saveChanges() {
    await pressButton('Save changes');
    await screen.findByText('Saved');
    return getRequests('patch', '/admin/store-items/{id}').map(({ body }) => body);
  }

  it('sends no stock when only the name changed', async () => {
    await editField('Name', 'Large mug');

    expect(await saveChanges()).toEqual([{ name: 'Large mug' }]);
  });

  it('expects the current stock once it has told the admin about a concurrent change', async () => {
    await editField('Stock', '10');
    mockApiError('patch', '/admin/store-items/{id}', 409, 'stock_changed');
    mockApi('get', '/admin/store-items/{id}', buildStoreItem({ stock: 2 }));
    await pressButton('Save changes');
    await screen.findByText(/The stock changed to 2/);
    mockApi('patch', '/admin/store-items/{id}', buildStoreItem());

    expect(await saveChanges()).toEqual([
      { stock: 10, expectedStock: 3 },
      { stock: 10, expectedStock: 2 },
    ]);
  });
});

describe('redemption queue', () => {
  async function openQueue() {
    mockApi('get', '/admin/redemptions', { items: [buildRedemption()], nextCursor: null });
    await renderApp({ user: buildUser({ role: 'admin' }) });
    await navigateTo('Admin', { screen: 'AdminRedemptions' });
  }

  it('counts the listed requests when the summary is out of date', async () => {
    mockApi('get', '/me/summary', buildSummary({ pendingRedemptionCount: 6 }));

    await openQueue();

    expect(await screen.findByRole('tab', { name: 'Pending 1' })).toBeOnTheScreen();
  });

  it('does not carry the note of a cancelled rejection into an approval', async () => {
    await openQueue();
    await pressButton('Reject: Team mug for Sam Ito');
    await userEvent.paste(screen.getByLabelText('Note to the member (optional)'), 'None left');
    await pressButton('Cancel');

    await pressButton('Approve: Team mug for Sam Ito');

    expect(screen.getByLabelText('Note to the member (optional)')).toHaveDisplayValue('');
  });

  it('drops a request that another admin has already handled', async () => {
    await openQueue();
    await pressButton('Approve: Team mug for Sam Ito');
    mockApiError('post', '/admin/redemptions/{id}/approve', 409, 'redemption_not_pending');
    mockApi('get', '/admin/redemptions', { items: [], nextCursor: null });

    await pressButton('Approve');

    await waitFor(() => expect(screen.queryByText('Team mug')).toBeNull());
  });
});
