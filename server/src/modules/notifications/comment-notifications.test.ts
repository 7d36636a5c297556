import { beforeEach, describe, expect, it } from 'vitest';
import { createAdmin, createMember, createTag, type TestMember } from '../../../test/factories/members.ts';
import { getInbox, getPushes, registerPushToken } from '../../../test/factories/notifications.ts';
import { createComment, createPost, editPost } from '../../../test/factories/posts.ts';
import { clock, dependencies, runDueJobs } from '../../../test/test-server.ts';
import { createContext } from '../../context.ts';
import { executeStatement } from '../../database/sql.ts';
import { createId } from '../../lib/ids.ts';
import { MINUTE_MS } from '../../lib/time.ts';
import { notifyRecipients } from './recipients.service.ts';

let author: TestMember;
let post: { id: string };

beforeEach(async () => {
  author = await createAdmin();
  post = await createPost({ title: 'Opening day', shouldNotify: false }, author);
});

/** A new member comments one minute later, and the notification job runs. */
async function addComment(name: string) {
  const member = await createMember({ name });
  clock.advanceTime(MINUTE_MS);
  const comment = await createComment(member, post, 'Private words');
  await runDueJobs();
  return { member, comment };
}

describe('comment notifications', () => {
  it("reach the post's author", async () => {
    await addComment('Ana');

    expect(await getInbox(author)).toMatchObject([
      { kind: 'comment', subject: 'Opening day', person: { name: 'Ana' }, commentCount: 1 },
    ]);
  });

  it('reach an earlier commenter', async () => {
    const { member } = await addComment('Ana');

    await addComment('Bruno');

    expect(await getInbox(member)).toMatchObject([{ person: { name: 'Bruno' }, commentCount: 1 }]);
  });

  it('do not reach the commenter', async () => {
    const { member } = await addComment('Ana');

    expect(await getInbox(member)).toEqual([]);
  });

  it('do not reach a member who took no part', async () => {
    const member = await createMember();

    await addComment('Ana');

    expect(await getInbox(member)).toEqual([]);
  });

  it('do not reach an earlier commenter who lost access', async () => {
    const { member } = await addComment('Ana');
    const north = await createTag('North');
    await editPost(post, { tagIds: [north.id] });

    await createComment(await createMember({ tagIds: [north.id] }), post);

    expect(await getInbox(member)).toEqual([]);
  });

  it('are grouped under the latest commenter while unread', async () => {
    await addComment('Ana');
    await addComment('Bruno');

    expect(await getInbox(author)).toMatchObject([{ person: { name: 'Bruno' }, commentCount: 2 }]);
  });

  it('start a new group once read', async () => {
    await addComment('Ana');
    await author.client.post('/notifications/read');

    await addComment('Bruno');

    expect(await getInbox(author)).toMatchObject([{ isRead: false, commentCount: 1 }]);
  });

  it('disappear with their only comment', async () => {
    const { member, comment } = await addComment('Ana');

    await member.client.delete(`/comments/${comment.id}`);

    expect(await getInbox(author)).toEqual([]);
  });

  it('count a comment whose job runs after that of a later comment', async () => {
    const comment = await createComment(await createMember(), post);
    await executeStatement(dependencies.pool, 'DELETE FROM jobs');
    const job = { id: createId(), createdAt: clock.now() };
    await addComment('Bruno');

    await notifyRecipients(createContext(dependencies), {
      kind: 'comment',
      contentId: post.id,
      commentId: comment.id,
      ...job,
    });

    expect(await getInbox(author)).toMatchObject([{ commentCount: 2 }]);
  });
});

describe('comment pushes', () => {
  beforeEach(() => registerPushToken(author, 'token-1'));

  it("carry the post's title and not the comment", async () => {
    await addComment('Ana');

    expect(await getPushes()).toMatchObject([{ title: 'New comment', body: 'Opening day' }]);
  });

  it('combine the comments that follow the first into one push', async () => {
    for (const name of ['Ana', 'Bruno', 'Chloé']) {
      await addComment(name);
    }

    clock.advanceTime(10 * MINUTE_MS);

    expect(await getPushes()).toMatchObject([{ title: 'New comment' }, { title: '3 new comments' }]);
  });
});
