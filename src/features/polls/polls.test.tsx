import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { AdminPoll, Poll } from '@/api/polls.api';
import { getRequests, mockApi, mockApiError, mockApiTimeout } from '../../../test/api-mock';
import { buildUser } from '../../../test/fixtures/members';
import { buildAdminPoll, buildPoll, POLL_RESULTS } from '../../../test/fixtures/polls';
import { navigateTo, renderApp, setOffline } from '../../../test/render-app';

async function openPoll(poll: Poll) {
  mockApi('get', '/polls/{id}', poll);
  await renderApp();
  await navigateTo('Poll', { pollId: poll.id });
}

async function chooseOption(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

describe('poll card', () => {
  it('sends nothing until the choice is confirmed', async () => {
    await openPoll(buildPoll());

    await chooseOption('Park');

    expect(getRequests('post', '/polls/{id}/vote')).toEqual([]);
  });

  it('promises no points when a vote earns none', async () => {
    await openPoll(buildPoll({ votePoints: 0 }));

    await chooseOption('Park');

    expect(screen.getByRole('button', { name: 'Vote' })).toBeOnTheScreen();
  });

  it('refuses a vote while offline', async () => {
    await openPoll(buildPoll());
    await chooseOption('Park');
    await setOffline();

    await pressButton(/^Vote/);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('keeps the choice after a timeout', async () => {
    mockApiTimeout('post', '/polls/{id}/vote');
    await openPoll(buildPoll());
    await chooseOption('Park');

    await pressButton(/^Vote/);

    await screen.findByText('The server took too long to answer. Try again.');
    expect(screen.getByRole('radio', { name: 'Park' })).toBeChecked();
  });

  it('shows the earlier vote when the server reports one', async () => {
    mockApiError('post', '/polls/{id}/vote', 409, 'already_voted');
    await openPoll(buildPoll());
    await chooseOption('Park');
    mockApi('get', '/polls/{id}', buildPoll({ ...POLL_RESULTS, votedOptionId: 'office' }));

    await pressButton(/^Vote/);

    expect(await screen.findByLabelText('Office: 25%, 1 vote, your choice')).toBeOnTheScreen();
  });

  it('shows the new options when the chosen one was replaced', async () => {
    mockApiError('post', '/polls/{id}/vote', 400, 'unknown_option');
    await openPoll(buildPoll());
    await chooseOption('Park');
    mockApi('get', '/polls/{id}', buildPoll({ options: [{ id: 'beach', label: 'Beach' }] }));

    await pressButton(/^Vote/);

    expect(await screen.findByRole('radio', { name: 'Beach' })).not.toBeChecked();
  });

  it('turns into the results at its closing time', async () => {
    const closesAt = new Date(Date.now() + 1_500).toISOString();
    await openPoll(buildPoll({ closesAt }));

    mockApi('get', '/polls/{id}', buildPoll({ ...POLL_RESULTS, closesAt, isClosed: true }));

    expect(await screen.findByText('4 votes · Final results')).toBeOnTheScreen();
  });
});

describe('poll editor', () => {
  async function openEditor(poll: AdminPoll) {
    mockApi('get', '/admin/polls/{id}', poll);
    mockApi('patch', '/admin/polls/{id}', poll);
    await renderApp({ user: buildUser({ role: 'admin' }) });
    await navigateTo('PollEditor', { pollId: poll.id });
    await screen.findByLabelText('Question');
  }

  it('sends no status and no untouched field for an archived poll with votes', async () => {
    await openEditor(
      buildAdminPoll({ status: 'archived', isClosed: true, closesAt: '2020-01-01T12:00:00.000Z' }),
    );

    await pressButton('Save changes');

    await screen.findByText('Saved');
    expect(getRequests('patch', '/admin/polls/{id}')[0]?.body).toEqual({ shouldNotify: true });
  });

  it('asks for a new closing time before publishing an expired draft', async () => {
    await openEditor(buildAdminPoll({ status: 'draft', voteCount: 0, closesAt: '2020-01-01T12:00:00.000Z' }));

    await pressButton('Publish');

    // Once below the field and once in a toast.
    await waitFor(() => expect(screen.getAllByText('Choose a time in the future')).toHaveLength(2));
  });
});

it('asks before an archived poll without tags is published again', async () => {
  mockApi('get', '/admin/polls', { items: [buildAdminPoll({ status: 'archived' })], nextCursor: null });
  await renderApp({ user: buildUser({ role: 'admin' }) });
  await navigateTo('Admin', { screen: 'AdminPolls' });
  await userEvent.press(await screen.findByRole('button', { name: 'Actions for Where should we meet?' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Publish again' }));

  expect(await screen.findByText('Publish to everyone?')).toBeOnTheScreen();
});
