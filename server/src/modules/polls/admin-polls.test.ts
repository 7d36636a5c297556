import { beforeEach, describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import {
  createAdmin,
  createMember,
  createTag,
  getPointBalance,
  type TestMember,
} from '../../../test/factories/members.ts';
import { createPoll, POLL_INPUT, sendVote } from '../../../test/factories/polls.ts';
import { clock } from '../../../test/test-server.ts';

let admin: TestMember;

beforeEach(async () => {
  admin = await createAdmin();
});

describe('POST /admin/polls', () => {
  it('publishes a poll with its options in the given order', async () => {
    const response = await admin.client.post('/admin/polls', POLL_INPUT);

    expect(response).toMatchObject({
      status: 201,
      body: { status: 'published', options: [{ label: 'Park' }, { label: 'Office' }, { label: 'Beach' }] },
    });
  });

  it.each([
    { fault: 'one option', change: { options: ['A'] }, field: 'options' },
    { fault: 'seven options', change: { options: [...'ABCDEFG'] }, field: 'options' },
    { fault: 'a repeated option', change: { options: ['Park', ' park '] }, field: 'options' },
    { fault: 'a blank option', change: { options: ['Park', ' '] }, field: 'options.1' },
    { fault: 'a question of 121 characters', change: { question: 'x'.repeat(121) }, field: 'question' },
    { fault: 'a closing time in the past', change: { closesAt: '2027-03-10T11:59:00Z' }, field: 'closesAt' },
  ])('refuses $fault and names the field', async ({ change, field }) => {
    const response = await admin.client.post('/admin/polls', { ...POLL_INPUT, ...change });

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [field]]);
  });

  it('stores an option of 120 emoji unchanged', async () => {
    const label = '🎉'.repeat(120);

    const response = await admin.client.post('/admin/polls', { ...POLL_INPUT, options: [label, 'No'] });

    expect(response.body.options[0].label).toBe(label);
  });
});

describe('GET /admin/polls', () => {
  it('lists the results of polls that the admin has not voted in', async () => {
    await requireSuccess(sendVote(await createMember(), await createPoll()));

    const response = await admin.client.get('/admin/polls');

    expect(response.body.items).toMatchObject([
      { voteCount: 1, options: [{ percent: 100 }, { percent: 0 }, { percent: 0 }] },
    ]);
  });

  it('does not name a voter', async () => {
    const member = await createMember();
    await requireSuccess(sendVote(member, await createPoll()));

    const response = await admin.client.get('/admin/polls');

    expect(response.text).not.toContain(member.id);
  });

  it('filters by status', async () => {
    await createPoll({ question: 'Published' });
    await createPoll({ question: 'Draft', status: 'draft' });

    const response = await admin.client.get('/admin/polls?status=draft');

    expect(response.body.items).toMatchObject([{ question: 'Draft' }]);
  });
});

describe('PATCH /admin/polls/:id', () => {
  it('keeps the audience when only the question changes', async () => {
    const north = await createTag('North');
    const poll = await createPoll({ tagIds: [north.id] });

    const response = await admin.client.patch(`/admin/polls/${poll.id}`, { question: 'Where to?' });

    expect(response.body).toMatchObject({ question: 'Where to?', tagIds: [north.id] });
  });

  it('replaces the options before the first vote', async () => {
    const poll = await createPoll();

    const response = await admin.client.patch(`/admin/polls/${poll.id}`, { options: ['Yes', 'No'] });

    expect(response.body.options).toMatchObject([{ label: 'Yes' }, { label: 'No' }]);
  });

  it('refuses other options after the first vote', async () => {
    const poll = await createPoll();
    await requireSuccess(sendVote(await createMember(), poll));

    const response = await admin.client.patch(`/admin/polls/${poll.id}`, { options: ['Yes', 'No'] });

    expect([response.status, response.body.code]).toEqual([409, 'poll_has_votes']);
  });

  it('keeps the votes when it receives the same options again', async () => {
    const poll = await createPoll();
    await requireSuccess(sendVote(await createMember(), poll));

    const response = await admin.client.patch(`/admin/polls/${poll.id}`, POLL_INPUT);

    expect(response.body.voteCount).toBe(1);
  });

  it('accepts either a first vote or a concurrent change of options', async () => {
    const poll = await createPoll();
    const member = await createMember();

    const responses = await Promise.all([
      sendVote(member, poll),
      admin.client.patch(`/admin/polls/${poll.id}`, { options: ['Yes', 'No'] }),
    ]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  it('takes votes until a postponed closing time', async () => {
    const poll = await createPoll();
    await requireSuccess(admin.client.patch(`/admin/polls/${poll.id}`, { closesAt: '2027-03-20T12:00:00Z' }));
    clock.setTime('2027-03-19T12:00:00Z');

    const response = await sendVote(await createMember(), poll);

    expect(response.status).toBe(200);
  });

  it('closes a poll whose closing time moves into the past', async () => {
    const poll = await createPoll();
    await requireSuccess(admin.client.patch(`/admin/polls/${poll.id}`, { closesAt: '2027-03-10T11:59:00Z' }));

    const response = await sendVote(await createMember(), poll);

    expect(response.body.code).toBe('poll_closed');
  });

  it('does not reopen a closed poll', async () => {
    const poll = await createPoll();
    clock.setTime(POLL_INPUT.closesAt);

    const response = await admin.client.patch(`/admin/polls/${poll.id}`, {
      closesAt: '2027-03-20T12:00:00Z',
    });

    expect([response.status, response.body.code]).toEqual([409, 'poll_closed']);
  });

  it('refuses to publish a draft whose closing time has passed', async () => {
    const poll = await createPoll({ status: 'draft' });
    clock.setTime(POLL_INPUT.closesAt);

    const response = await admin.client.patch(`/admin/polls/${poll.id}`, { status: 'published' });

    expect([response.status, response.body.code]).toEqual([400, 'time_in_past']);
  });

  it('publishes an expired draft with a new closing time', async () => {
    const poll = await createPoll({ status: 'draft' });
    clock.setTime(POLL_INPUT.closesAt);

    const response = await admin.client.patch(`/admin/polls/${poll.id}`, {
      status: 'published',
      closesAt: '2027-03-20T12:00:00Z',
    });

    expect(response.body).toMatchObject({ status: 'published', isClosed: false });
  });
});

describe('POST /admin/polls/:id/close', () => {
  it('stops the voting at once', async () => {
    const poll = await createPoll();
    await requireSuccess(admin.client.post(`/admin/polls/${poll.id}/close`));

    const response = await sendVote(await createMember(), poll);

    expect(response.body.code).toBe('poll_closed');
  });

  it('refuses a poll that has closed', async () => {
    const poll = await createPoll();
    clock.setTime('2027-03-13T12:00:00Z');

    const response = await admin.client.post(`/admin/polls/${poll.id}/close`);

    expect([response.status, response.body.code]).toEqual([409, 'poll_closed']);
  });

  it('refuses a draft', async () => {
    const poll = await createPoll({ status: 'draft' });

    const response = await admin.client.post(`/admin/polls/${poll.id}/close`);

    expect([response.status, response.body.code]).toEqual([409, 'poll_not_published']);
  });
});

describe('DELETE /admin/polls/:id', () => {
  it('removes the poll from the feed', async () => {
    const poll = await createPoll();

    await requireSuccess(admin.client.delete(`/admin/polls/${poll.id}`));

    expect((await admin.client.get('/feed')).body.items).toEqual([]);
  });

  it('leaves the voters their points', async () => {
    const poll = await createPoll();
    const member = await createMember();
    await requireSuccess(sendVote(member, poll));

    await requireSuccess(admin.client.delete(`/admin/polls/${poll.id}`));

    expect(await getPointBalance(member)).toBe(5);
  });
});
