import { screen, userEvent } from '@testing-library/react-native';
import type { Raffle } from '@/api/raffles.api';
import { mockApi, mockApiError } from '../../../test/api-mock';
import { buildRaffle } from '../../../test/fixtures/raffles';
import { navigateTo, renderApp } from '../../../test/render-app';

async function openRaffleList(items: Raffle[]) {
  mockApi('get', '/raffles', { items, nextCursor: null });
  await renderApp();
  await navigateTo('Raffles');
  await screen.findByText('Ride to work');
}

function pressEnter() {
  return userEvent.press(screen.getByRole('button', { name: 'Enter · +2 points: Ride to work' }));
}

describe('raffle list', () => {
  it('shows the earlier entry when the server reports one', async () => {
    mockApiError('post', '/raffles/{id}/enter', 409, 'already_entered');
    await openRaffleList([buildRaffle()]);
    mockApi('get', '/raffles', { items: [buildRaffle({ isEntered: true })], nextCursor: null });

    await pressEnter();

    expect(await screen.findByText("You're in")).toBeOnTheScreen();
  });

  it('stops promising points for other raffles once an entry reaches the daily cap', async () => {
    const enteredRaffle = buildRaffle({ isEntered: true, entryPoints: 0 });
    mockApi('post', '/raffles/{id}/enter', { ...enteredRaffle, pointsDelta: 2, pointBalance: 2 });
    await openRaffleList([buildRaffle(), buildRaffle({ id: 'tent', title: 'Camping' })]);

    await pressEnter();

    expect(await screen.findByRole('button', { name: 'Enter: Camping' })).toBeOnTheScreen();
  });

  it('offers no entry after the draw time', async () => {
    await openRaffleList([buildRaffle({ drawAt: '2020-01-01T12:00:00.000Z' })]);

    expect(screen.queryByRole('button', { name: /^Enter/ })).toBeNull();
  });
});
