import { screen, userEvent, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { mockApi } from '../../../test/api-mock';
import { buildUser } from '../../../test/fixtures/members';
import { buildPost } from '../../../test/fixtures/posts';
import { navigateTo, renderApp } from '../../../test/render-app';

describe('post options', () => {
  it("clears the pin's error when the scheduled time that caused it is removed", async () => {
    const pinError = { name: 'The pin must end after the post is published' };
    const post = buildPost({
      status: 'draft',
      title: 'New fire exits',
      publishedAt: null,
      pinnedUntil: dayjs().add(2, 'day').toISOString(),
      schedule: { publishAt: dayjs().add(3, 'day').toISOString(), shouldNotify: true },
    });
    mockApi('get', '/admin/posts/{id}', post);
    await renderApp({ user: buildUser({ role: 'admin' }) });
    await navigateTo('PostEditor', { postId: post.id });
    await userEvent.press(await screen.findByRole('button', { name: 'Schedule' }));
    const errorText = (await screen.findAllByRole('alert', pinError))[0];

    await userEvent.press(screen.getByRole('button', { name: 'Remove the scheduled time' }));

    await waitFor(() => expect(errorText).not.toBeOnTheScreen());
  });
});
