import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { PointEntry } from '@/api/points.api';
import { getRequests, mockApi, mockApiError } from '../../../test/api-mock';
import { buildUser } from '../../../test/fixtures/members';
import { navigateTo, renderApp } from '../../../test/render-app';

const LIKE_RULE = { reason: 'like', amount: 1, dailyCap: 20 } as const;

const LIKE_ENTRY: PointEntry = {
  id: 'entry',
  userId: 'sam',
  amount: 1,
  reason: 'like',
  refId: 'post',
  isReversal: false,
  description: 'New centre',
  createdAt: '2027-03-10T12:00:00.000Z',
};

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

describe('point history', () => {
  it('names a reversal by what was undone', async () => {
    mockApi('get', '/me/point-entries', {
      items: [{ ...LIKE_ENTRY, amount: -1, isReversal: true }],
      nextCursor: null,
    });
    await renderApp();

    await navigateTo('PointHistory');

    expect(await screen.findByText('Like removed')).toBeOnTheScreen();
  });

  it('shows a refund that was made since the last visit', async () => {
    mockApi('get', '/me/point-entries', { items: [], nextCursor: null });
    await renderApp();
    await navigateTo('PointHistory');
    await screen.findByText('No points yet');
    await pressButton('Back');
    mockApi('get', '/me/point-entries', { items: [{ ...LIKE_ENTRY, reason: 'refund' }], nextCursor: null });

    await navigateTo('PointHistory');

    expect(await screen.findByText('Refund')).toBeOnTheScreen();
  });
});

describe('how to earn points', () => {
  beforeEach(async () => {
    const items = [
      { ...LIKE_RULE, remainingCount: 0 },
      { reason: 'poll', amount: 0, dailyCap: null, remainingCount: null } as const,
    ];
    mockApi('get', '/me/point-rules', { items, nextCursor: null });
    await renderApp();
    await navigateTo('EarnPoints');
    await screen.findByText('Like a post');
  });

  it("says when today's cap is reached", () => {
    expect(screen.getByText("Today's limit reached. More tomorrow")).toBeOnTheScreen();
  });

  it('leaves out a rule that is switched off', () => {
    expect(screen.queryByText('Vote in a poll')).toBeNull();
  });
});

describe('point rule editor', () => {
  it('saves no cap, and ignores the empty cap field, when the daily limit is switched off', async () => {
    mockApi('put', '/admin/point-rules/{reason}', LIKE_RULE);
    await renderApp({ user: buildUser({ role: 'superadmin' }) });
    await navigateTo('PointRuleEditor', { rule: LIKE_RULE });
    await userEvent.clear(screen.getByLabelText('Rewarded times a day'));
    await userEvent.press(screen.getByRole('switch', { name: 'Daily limit' }));

    await pressButton('Save changes');

    await screen.findByText('Saved');
    expect(getRequests('put', '/admin/point-rules/{reason}')).toMatchObject([
      { body: { amount: 1, dailyCap: null } },
    ]);
  });
});

describe('point adjustment', () => {
  async function fillRemoval() {
    mockApi('get', '/admin/users/{id}', buildUser({ id: 'noor', name: 'Noor Haddad', pointBalance: 10 }));
    await renderApp({ user: buildUser({ role: 'superadmin' }) });
    await navigateTo('PointAdjustment', { userId: 'noor' });
    await userEvent.press(await screen.findByRole('tab', { name: 'Remove' }));
    await userEvent.paste(screen.getByLabelText('Points'), '30');
    await userEvent.paste(screen.getByLabelText('Note'), 'Correction');
  }

  it('warns when the balance would become negative', async () => {
    await fillRemoval();

    expect(screen.getByText(/takes their balance below zero/)).toBeOnTheScreen();
  });

  it('sends a removal as a negative amount once it is confirmed', async () => {
    mockApiError('post', '/admin/users/{id}/point-adjustments', 500, 'internal_error');
    await fillRemoval();
    await pressButton('Remove points');

    await userEvent.press(await screen.findByRole('button', { name: 'Confirm' }));

    await waitFor(() =>
      expect(getRequests('post', '/admin/users/{id}/point-adjustments')).toMatchObject([
        { url: '/admin/users/noor/point-adjustments', body: { amount: -30, note: 'Correction' } },
      ]),
    );
  });
});
