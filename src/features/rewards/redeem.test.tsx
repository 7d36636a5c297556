import { screen, userEvent } from '@testing-library/react-native';
import { getRequests, mockApi, mockApiError, mockApiTimeout } from '../../../test/api-mock';
import { buildUser } from '../../../test/fixtures/members';
import { buildRedemption, buildStoreItem } from '../../../test/fixtures/rewards';
import { navigateTo, renderApp, setOffline } from '../../../test/render-app';

async function openItem(pointBalance: number, item = buildStoreItem()) {
  mockApi('get', '/store-items/{id}', item);
  await renderApp({ user: buildUser({ pointBalance }) });
  await navigateTo('StoreItem', { itemId: item.id });
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openSheet() {
  await openItem(100);
  await pressButton('Redeem');
}

describe('store item', () => {
  it.each([
    [79, '1 more point needed'],
    [-2, '82 more points needed'],
  ])('with a balance of %i says "%s"', async (pointBalance, expectedLabel) => {
    await openItem(pointBalance);

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeDisabled();
  });

  it('says "Out of stock" whatever the balance', async () => {
    await openItem(0, buildStoreItem({ stock: 0 }));

    expect(await screen.findByRole('button', { name: 'Out of stock' })).toBeDisabled();
  });
});

describe('redeem sheet', () => {
  it('sends the shown cost and the note', async () => {
    mockApi('post', '/redemptions', buildRedemption());
    await openSheet();
    await userEvent.paste(screen.getByLabelText('Note (optional)'), 'Size M');

    await pressButton('Confirm');

    await screen.findByText('Nice choice!');
    expect(getRequests('post', '/redemptions')).toMatchObject([
      { body: { itemId: 'mug', expectedCost: 80, memberNote: 'Size M' } },
    ]);
  });

  it('shows a changed cost, and sends it on the next confirmation', async () => {
    await openSheet();
    mockApiError('post', '/redemptions', 409, 'cost_changed');
    mockApi('get', '/store-items/{id}', buildStoreItem({ cost: 90 }));
    await pressButton('Confirm');
    await screen.findByText('The cost changed from 80 to 90 points. Nothing was charged.');
    mockApi('post', '/redemptions', buildRedemption());

    await pressButton('Confirm');

    await screen.findByText('Nice choice!');
    expect(getRequests('post', '/redemptions').map(({ body }) => body.expectedCost)).toEqual([80, 90]);
  });

  it('repeats a request that timed out, although it took the last of the stock', async () => {
    await openSheet();
    mockApiTimeout('post', '/redemptions');
    mockApi('get', '/store-items/{id}', buildStoreItem({ stock: 0 }));
    await pressButton('Confirm');
    await screen.findAllByText('Out of stock');
    mockApi('post', '/redemptions', buildRedemption());

    await pressButton('Try again');

    await screen.findByText('Nice choice!');
    const [firstRequest, secondRequest] = getRequests('post', '/redemptions');
    expect(secondRequest).toEqual(firstRequest);
  });

  it('sends nothing while offline', async () => {
    await openSheet();
    await setOffline();

    await pressButton('Confirm');

    await screen.findByText("You're offline");
    expect(getRequests('post', '/redemptions')).toEqual([]);
  });
});
