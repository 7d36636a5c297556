import { beforeEach, describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { createAdmin, createMember, type TestMember } from '../../../test/factories/members.ts';
import { blockCommentAuthor } from '../../../test/factories/moderation.ts';
import { getInbox, getPushes, registerPushToken } from '../../../test/factories/notifications.ts';
import { createComment, createPost } from '../../../test/factories/posts.ts';
import { clock, runDueJobs } from '../../../test/test-server.ts';
import { MINUTE_MS } from '../../lib/time.ts';

let admin: TestMember;
let blocker: TestMember;
let blocked: TestMember;
let post: { id: string };
let comment: { id: string };

async function addComment(member: TestMember, text: string): Promise<{ id: string }> {
  clock.advanceTime(MINUTE_MS);
  const newComment = await createComment(member, post, text);
  await runDueJobs();
  return newComment;
}

async function getCommentTexts(member: TestMember, path = `/posts/${post.id}/comments`): Promise<string[]> {
  const page = await requireSuccess(member.client.get(path));
  return page.items.map((item: { text: string }) => item.text);
}

beforeEach(async () => {
  admin = await createAdmin();
  blocker = await createMember();
  blocked = await createMember({ name: 'Bruno' });
  post = await createPost({ shouldNotify: false }, admin);
  await addComment(blocker, 'Kind');
  comment = await addComment(blocked, 'Rude');
  await blockCommentAuthor(blocker, comment);
});

describe("a blocked author's comments", () => {
  it('are hidden from the blocker', async () => {
    expect(await getCommentTexts(blocker)).toEqual(['Kind']);
  });

  it('stay visible to everyone else', async () => {
    expect(await getCommentTexts(await createMember())).toEqual(['Kind', 'Rude']);
  });

  it("stay in an admin's moderation list when that admin is the blocker", async () => {
    await blockCommentAuthor(admin, comment);

    expect(await getCommentTexts(admin, `/admin/posts/${post.id}/comments`)).toEqual(['Kind', 'Rude']);
  });

  it('return after unblocking', async () => {
    await blocker.client.delete(`/me/blocked-people/${blocked.id}`);

    expect(await getCommentTexts(blocker)).toEqual(['Kind', 'Rude']);
  });
});

describe("a blocked author's notifications", () => {
  it("leave the blocker's inbox", async () => {
    expect(await getInbox(blocker)).toEqual([]);
  });

  it("stay in other people's inboxes", async () => {
    expect(await getInbox(admin)).toMatchObject([{ person: { name: 'Bruno' }, commentCount: 2 }]);
  });

  it("are left out of a group with other people's comments", async () => {
    await addComment(await createMember({ name: 'Ana' }), 'Friendly');

    expect(await getInbox(blocker)).toMatchObject([{ person: { name: 'Ana' }, commentCount: 1 }]);
  });

  it('do not renew an unread group with a push', async () => {
    await addComment(await createMember(), 'Friendly');
    await registerPushToken(blocker, 'token-1');

    await addComment(blocked, 'Rude again');
    clock.advanceTime(15 * MINUTE_MS);

    expect(await getPushes()).toEqual([]);
  });
});

describe('the list of blocked people', () => {
  it('holds a person once after a repeated block', async () => {
    await blockCommentAuthor(blocker, comment);

    const response = await blocker.client.get('/me/blocked-people');

    expect(response.body.items).toEqual([
      { id: blocked.id, name: 'Bruno', photoFileId: null, photoUrl: null },
    ]);
  });

  it('is empty for the blocked person', async () => {
    const response = await blocked.client.get('/me/blocked-people');

    expect(response.body.items).toEqual([]);
  });

  it("is not changed by another member's unblocking", async () => {
    await admin.client.delete(`/me/blocked-people/${blocked.id}`);

    const response = await blocker.client.get('/me/blocked-people');

    expect(response.body.items).toHaveLength(1);
  });
});
