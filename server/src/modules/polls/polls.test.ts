import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../../../test/client.ts';
import { createMember, createMembers, createTag, getPointBalance } from '../../../test/factories/members.ts';
import { createPoll, POLL_INPUT, sendVote } from '../../../test/factories/polls.ts';
import { createPost } from '../../../test/factories/posts.ts';
import { clock, dependencies } from '../../../test/test-server.ts';

describe('GET /polls/:id', () => {
  it('has no counts before the member votes', async () => {
    const poll = await createPoll({ options: ['Yes', 'No'] });
    await requireSuccess(sendVote(await createMember(), poll));
    const member = await createMember();

    const { body } = await member.client.get(`/polls/${poll.id}`);

    expect({ options: body.options, voteCount: body.voteCount }).toEqual({
      options: [
        { id: expect.any(String), label: 'Yes' },
        { id: expect.any(String), label: 'No' },
      ],
    });
  });

  it('shows the results of a closed poll to a member who did not vote', async () => {
    const poll = await createPoll();
    await requireSuccess(sendVote(await createMember(), poll, 2));
    const member = await createMember();
    clock.setTime(POLL_INPUT.closesAt);

    const response = await member.client.get(`/polls/${poll.id}`);

    expect(response.body).toMatchObject({
      isClosed: true,
      votedOptionId: null,
      options: [{ votes: 0 }, { votes: 0 }, { votes: 1 }],
    });
  });

  it('names only those of its tags that the member holds', async () => {
    const [north, south] = [await createTag('North'), await createTag('South')];
    const poll = await createPoll({ tagIds: [north.id, south.id] });
    const member = await createMember({ tagIds: [south.id] });

    const response = await member.client.get(`/polls/${poll.id}`);

    expect(response.body.tagIds).toEqual([south.id]);
  });

  it.each(['draft', 'archived'] as const)('answers 404 for a poll with status %s', async (status) => {
    const poll = await createPoll({ status });
    const member = await createMember();

    const response = await member.client.get(`/polls/${poll.id}`);

    expect(response.status).toBe(404);
  });

  it('offers the points of the current rule', async () => {
    const poll = await createPoll();
    await dependencies.pool.query("UPDATE point_rules SET amount = 8 WHERE reason = 'poll'");
    const member = await createMember();

    const response = await member.client.get(`/polls/${poll.id}`);

    expect(response.body.votePoints).toBe(8);
  });

  it("offers no points once the member has reached today's cap", async () => {
    await dependencies.pool.query("UPDATE point_rules SET daily_cap = 1 WHERE reason = 'poll'");
    const member = await createMember();
    await requireSuccess(sendVote(member, await createPoll()));
    const poll = await createPoll();

    const response = await member.client.get(`/polls/${poll.id}`);

    expect(response.body.votePoints).toBe(0);
  });
});

describe('POST /polls/:id/vote', () => {
  it("returns the results with the member's choice", async () => {
    const poll = await createPoll();

    const response = await sendVote(await createMember(), poll, 1);

    expect(response.body).toMatchObject({
      votedOptionId: poll.options[1]?.id,
      voteCount: 1,
      options: [
        { label: 'Park', votes: 0, percent: 0 },
        { label: 'Office', votes: 1, percent: 100 },
        { label: 'Beach', votes: 0, percent: 0 },
      ],
    });
  });

  it('awards 5 points', async () => {
    const response = await sendVote(await createMember(), await createPoll());

    expect(response.body).toMatchObject({ pointsDelta: 5, pointBalance: 5 });
  });

  it('refuses a second vote', async () => {
    const poll = await createPoll();
    const member = await createMember();
    await requireSuccess(sendVote(member, poll, 0));

    const response = await sendVote(member, poll, 1);

    expect([response.status, response.body.code]).toEqual([409, 'already_voted']);
  });

  it('refuses a vote one second after closesAt', async () => {
    const poll = await createPoll();
    clock.setTime('2027-03-12T12:00:01Z');

    const response = await sendVote(await createMember(), poll);

    expect([response.status, response.body.code]).toEqual([409, 'poll_closed']);
  });

  it('awards nothing for a refused vote', async () => {
    const poll = await createPoll();
    const member = await createMember();
    clock.setTime('2027-03-12T12:00:01Z');

    await sendVote(member, poll);

    expect(await getPointBalance(member)).toBe(0);
  });

  it("refuses another poll's option", async () => {
    const [poll, otherPoll] = [await createPoll(), await createPoll()];

    const response = await sendVote(await createMember(), { id: poll.id, options: otherPoll.options });

    expect([response.status, response.body.code]).toEqual([400, 'unknown_option']);
  });

  it("answers 404 for a poll outside the member's tags", async () => {
    const poll = await createPoll({ tagIds: [(await createTag('North')).id] });

    const response = await sendVote(await createMember(), poll);

    expect(response.status).toBe(404);
  });

  it('answers 404 to a partner for an employees-only poll', async () => {
    const poll = await createPoll({ isEmployeesOnly: true });

    const response = await sendVote(await createMember({ kind: 'partner' }), poll);

    expect(response.status).toBe(404);
  });

  it("accepts one of a member's concurrent votes", async () => {
    const poll = await createPoll();
    const member = await createMember();

    const responses = await Promise.all([0, 1, 2].map((optionIndex) => sendVote(member, poll, optionIndex)));

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409, 409]);
  });

  it('counts the concurrent votes of 30 members', async () => {
    const poll = await createPoll();
    const members = await createMembers(30);

    const responses = await Promise.all(members.map((member, index) => sendVote(member, poll, index % 3)));

    expect(Math.max(...responses.map((response) => response.body.voteCount))).toBe(30);
  });
});

describe('polls in GET /feed', () => {
  it('pages through posts and polls on one cursor, newest first', async () => {
    await createPoll({ question: 'Oldest' });
    await createPost({ body: 'Middle' });
    await createPoll({ question: 'Newest' });
    const { client } = await createMember();

    const firstPage = await requireSuccess(client.get('/feed?limit=2'));
    const secondPage = await requireSuccess(client.get(`/feed?limit=2&cursor=${firstPage.nextCursor}`));

    expect([firstPage.items, secondPage.items]).toMatchObject([
      [
        { kind: 'poll', question: 'Newest' },
        { kind: 'post', body: 'Middle' },
      ],
      [{ kind: 'poll', question: 'Oldest' }],
    ]);
  });

  it("omits a poll outside the member's tags", async () => {
    await createPoll({ tagIds: [(await createTag('North')).id] });
    const { client } = await createMember();

    const response = await client.get('/feed');

    expect(response.body.items).toEqual([]);
  });

  it('shows the counts of only those polls that the member has voted in', async () => {
    const member = await createMember();
    await requireSuccess(sendVote(member, await createPoll()));
    await createPoll();

    const { body } = await member.client.get('/feed');

    expect([body.items[0].voteCount, body.items[1].voteCount]).toEqual([undefined, 1]);
  });
});
