import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAdmin,
  createMember,
  createTag,
  getPointBalance,
  type TestMember,
} from '../../../test/factories/members.ts';
import { getAuditEvents, getModerationQueue, reportComment } from '../../../test/factories/moderation.ts';
import { createComment, createPost, editPost } from '../../../test/factories/posts.ts';
import { clock } from '../../../test/test-server.ts';
import { MINUTE_MS } from '../../lib/time.ts';

let admin: TestMember;
let author: TestMember;
let reporter: TestMember;
let post: { id: string };
let comment: { id: string };

beforeEach(async () => {
  admin = await createAdmin();
  author = await createMember({ name: 'Ana' });
  reporter = await createMember();
  post = await createPost({ title: 'Opening day' }, admin);
  comment = await createComment(author, post, 'Buy my bike');
});

async function hidePostFromEveryone(): Promise<void> {
  await editPost(post, { tagIds: [(await createTag('North')).id] });
}

const removeComment = () => admin.client.delete(`/admin/comments/${comment.id}`);
const dismissReports = () => admin.client.post(`/admin/reported-comments/${comment.id}/dismiss`);

describe('reporting a comment', () => {
  it('puts it in the queue with its author and post', async () => {
    await reportComment(reporter, comment);

    expect(await getModerationQueue()).toMatchObject([
      { postTitle: 'Opening day', comment: { text: 'Buy my bike', author: { name: 'Ana' } } },
    ]);
  });

  it('does not name the reporter in the queue', async () => {
    await reportComment(reporter, comment);

    expect(JSON.stringify(await getModerationQueue())).not.toContain(reporter.id);
  });

  it('groups the reports of several members, the most frequent reason first', async () => {
    await reportComment(reporter, comment, 'harassment');
    await reportComment(await createMember(), comment, 'spam');
    await reportComment(await createMember(), comment, 'spam');

    const reasons = [
      { reason: 'spam', reportCount: 2 },
      { reason: 'harassment', reportCount: 1 },
    ];
    expect(await getModerationQueue()).toMatchObject([{ reasons }]);
  });

  it('counts a repeated report once', async () => {
    await Promise.all([reportComment(reporter, comment), reportComment(reporter, comment)]);

    expect(await getModerationQueue()).toMatchObject([{ reasons: [{ reportCount: 1 }] }]);
  });

  it.each(['report', 'block-author'])("refuses %s for the member's own comment", async (action) => {
    const response = await author.client.post(`/comments/${comment.id}/${action}`, { reason: 'spam' });

    expect(response.body.code).toBe('own_comment');
  });

  it.each(['report', 'block-author'])('answers 404 to %s on a hidden post', async (action) => {
    await hidePostFromEveryone();

    const response = await reporter.client.post(`/comments/${comment.id}/${action}`, { reason: 'spam' });

    expect(response.status).toBe(404);
  });
});

describe('the moderation queue', () => {
  it('pages from the comment that was reported first', async () => {
    await reportComment(reporter, await createComment(author, post, 'Reported first'));
    clock.advanceTime(MINUTE_MS);
    await reportComment(reporter, comment);

    const firstPage = await admin.client.get('/admin/reported-comments?limit=1');
    const secondPage = await admin.client.get(`/admin/reported-comments?cursor=${firstPage.body.nextCursor}`);

    expect([...firstPage.body.items, ...secondPage.body.items]).toMatchObject([
      { comment: { text: 'Reported first' } },
      { comment: { text: 'Buy my bike' } },
    ]);
  });

  it.each([
    { role: 'admin', expectedCount: 1 },
    { role: 'member', expectedCount: 0 },
  ] as const)('counts $expectedCount in the summary for role $role', async ({ role, expectedCount }) => {
    await reportComment(reporter, comment);
    await reportComment(admin, comment);
    const { client } = await createMember({ role });

    const response = await client.get('/me/summary');

    expect(response.body.reportedCommentCount).toBe(expectedCount);
  });

  it('loses a comment that its author deletes', async () => {
    await reportComment(reporter, comment);

    await author.client.delete(`/comments/${comment.id}`);

    expect(await getModerationQueue()).toEqual([]);
  });

  it('loses the comments of a deleted post', async () => {
    await reportComment(reporter, comment);

    await admin.client.delete(`/admin/posts/${post.id}`);

    expect(await getModerationQueue()).toEqual([]);
  });
});

describe('dismissing reports', () => {
  beforeEach(async () => {
    await reportComment(reporter, comment);
    await dismissReports();
  });

  it('empties the queue', async () => {
    expect(await getModerationQueue()).toEqual([]);
  });

  it('keeps the comment', async () => {
    const response = await reporter.client.get(`/posts/${post.id}/comments`);

    expect(response.body.items).toMatchObject([{ text: 'Buy my bike' }]);
  });

  it('is not undone by the same member', async () => {
    await reportComment(reporter, comment);

    expect(await getModerationQueue()).toEqual([]);
  });

  it('lets another member report the comment', async () => {
    await reportComment(await createMember(), comment, 'other');

    expect(await getModerationQueue()).toMatchObject([{ reasons: [{ reason: 'other', reportCount: 1 }] }]);
  });

  it('answers 409 the second time', async () => {
    expect((await dismissReports()).body.code).toBe('no_open_reports');
  });

  it('is recorded in the audit log', async () => {
    expect(await getAuditEvents({ category: 'moderation' })).toMatchObject([
      { actor: { id: admin.id }, member: { id: author.id }, details: { action: 'reports_dismissed' } },
    ]);
  });
});

describe('removing a comment', () => {
  it("reverses the author's points", async () => {
    await removeComment();

    expect(await getPointBalance(author)).toBe(0);
  });

  it("answers with the admin's points, not the author's", async () => {
    admin = await createAdmin({ pointBalance: 40 });

    const response = await removeComment();

    expect(response.body).toMatchObject({ pointsDelta: 0, pointBalance: 40, commentCount: 0 });
  });

  it('takes it out of the queue', async () => {
    await reportComment(reporter, comment);

    await removeComment();

    expect(await getModerationQueue()).toEqual([]);
  });

  it('happens once when the author deletes it at the same time', async () => {
    const responses = await Promise.all([removeComment(), author.client.delete(`/comments/${comment.id}`)]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 404]);
  });

  it("works on a post outside the admin's own tags", async () => {
    await hidePostFromEveryone();

    expect((await removeComment()).status).toBe(200);
  });

  it('is recorded in the audit log without the text', async () => {
    await removeComment();

    const [event] = await getAuditEvents({ category: 'moderation' });
    expect(event?.details).toEqual({ action: 'comment_removed', title: 'Opening day' });
  });
});

describe("the admin's list of comments", () => {
  it("covers a post outside the admin's own tags", async () => {
    await hidePostFromEveryone();

    const response = await admin.client.get(`/admin/posts/${post.id}/comments`);

    expect(response.body.items).toMatchObject([{ text: 'Buy my bike' }]);
  });
});

describe('a post with comments off', () => {
  beforeEach(() => editPost(post, { areCommentsEnabled: false }));

  it('refuses a new comment', async () => {
    const response = await reporter.client.post(`/posts/${post.id}/comments`, { text: 'Hello' });

    expect(response.body.code).toBe('comments_disabled');
  });

  it('keeps its earlier comments', async () => {
    const response = await reporter.client.get(`/posts/${post.id}/comments`);

    expect(response.body.items).toHaveLength(1);
  });

  it('stays so after an edit of its text', async () => {
    await editPost(post, { body: 'Changed' });

    const response = await reporter.client.get(`/posts/${post.id}`);

    expect(response.body.areCommentsEnabled).toBe(false);
  });

  it('takes comments again once they are on', async () => {
    await editPost(post, { areCommentsEnabled: true });

    const response = await reporter.client.post(`/posts/${post.id}/comments`, { text: 'Hello' });

    expect(response.status).toBe(201);
  });
});
