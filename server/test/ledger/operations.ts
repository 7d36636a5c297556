import fc from 'fast-check';
import type { Response } from 'supertest';
import { createId } from '../../src/lib/ids.ts';
import { awardReasonSchema } from '../../src/modules/points/ledger.schemas.ts';
import { requireSuccess } from '../client.ts';
import { createCourse } from '../factories/courses.ts';
import { createMembers, createSuperadmin, type TestMember } from '../factories/members.ts';
import { setPointRule } from '../factories/points.ts';
import { createPoll, sendVote } from '../factories/polls.ts';
import { createPosts } from '../factories/posts.ts';
import { createRaffle } from '../factories/raffles.ts';
import { createStoreItem, redeemItem } from '../factories/rewards.ts';

const MEMBER_COUNT = 3;
const INITIAL_STOCK = 2;
const AFTER_LAST_ROUND = '2027-04-01T00:00:00Z';

/** Few members and targets, low caps, small stocks and tight balances, so that operations collide and reach every limit. */
export async function createFixture() {
  const admin = await createSuperadmin();
  await setPointRule('like', 1, 2);
  await setPointRule('comment', 2, 2);
  const items = await Promise.all(
    [30, 45, 60].map((cost) => createStoreItem({ cost, stock: INITIAL_STOCK }, admin)),
  );
  const { lessonIds } = await createCourse({}, admin);
  return {
    admin,
    members: await createMembers(MEMBER_COUNT, { pointBalance: 70 }),
    posts: await createPosts(5),
    polls: await Promise.all([1, 2].map(() => createPoll({ closesAt: AFTER_LAST_ROUND }, admin))),
    raffles: await Promise.all([1, 2].map(() => createRaffle({ drawAt: AFTER_LAST_ROUND }, admin))),
    lessonIds,
    items,
    /** The units ever put on sale: the initial stock and each accepted restock. */
    suppliesByItemId: new Map(items.map((item) => [item.id, INITIAL_STOCK])),
    comments: new Array<{ id: string; author: TestMember }>(),
    redemptionIds: new Array<string>(),
  };
}
export type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** Returns the element at `index`, wrapping around. */
function getElement<Element>(elements: Element[], index: number): Element {
  const element = elements[index % elements.length];
  if (element === undefined) {
    throw new Error(`no element at index ${index} of an empty list`);
  }
  return element;
}

type Sender = (
  fixture: Fixture,
  member: TestMember,
  index: number,
) => Promise<Response[]> | Promise<Response>;

function createReviewSender(action: 'approve' | 'deliver' | 'reject'): Sender {
  return ({ admin, redemptionIds }, _member, index) =>
    redemptionIds.length === 0
      ? Promise.resolve([])
      : admin.client.post(`/admin/redemptions/${getElement(redemptionIds, index)}/${action}`);
}

/** `index` selects the target. Each sender returns the responses to the requests that it made. */
const SENDERS = {
  like: ({ posts }, { client }, index) => client.post(`/posts/${getElement(posts, index).id}/like`),
  unlike: ({ posts }, { client }, index) => client.delete(`/posts/${getElement(posts, index).id}/like`),
  vote: ({ polls }, member, index) => sendVote(member, getElement(polls, index), index % 3),
  enterRaffle: ({ raffles }, { client }, index) =>
    client.post(`/raffles/${getElement(raffles, index).id}/enter`),
  completeLesson: ({ lessonIds }, { client }, index) =>
    client.post(`/lessons/${getElement(lessonIds, index)}/complete`),
  approve: createReviewSender('approve'),
  deliver: createReviewSender('deliver'),
  reject: createReviewSender('reject'),
  adjust: ({ admin }, member, index) =>
    admin.client.post(`/admin/users/${member.id}/point-adjustments`, {
      amount: index % 2 === 0 ? 40 : -15,
      note: 'Correction',
    }),

  async comment({ posts, comments }, author, index) {
    const response = await author.client.post(`/posts/${getElement(posts, index).id}/comments`, {
      text: 'Hi',
    });
    if (response.ok) {
      comments.push({ id: response.body.id, author });
    }
    return response;
  },

  async deleteComment({ comments }, _member, index) {
    if (comments.length === 0) {
      return [];
    }
    const { id, author } = getElement(comments, index);
    return [await author.client.delete(`/comments/${id}`)];
  },

  /** Sends the request twice with one key, like an app that retries after a timeout. */
  async redeem({ items, redemptionIds }, member, index) {
    const key = createId();
    const sendRequest = () => redeemItem(member, getElement(items, index)).set('Idempotency-Key', key);
    const responses = await Promise.all([sendRequest(), sendRequest()]);
    const acceptedResponse = responses.find((response) => response.ok);
    if (acceptedResponse) {
      redemptionIds.push(acceptedResponse.body.id);
    }
    return responses;
  },

  async restock({ admin, items, suppliesByItemId }, _member, index) {
    const { id } = getElement(items, index);
    const { stock } = await requireSuccess(admin.client.get(`/admin/store-items/${id}`));
    const response = await admin.client.patch(`/admin/store-items/${id}`, {
      stock: stock + 1,
      expectedStock: stock,
    });
    if (response.ok) {
      suppliesByItemId.set(id, (suppliesByItemId.get(id) ?? 0) + 1);
    }
    return response;
  },
} satisfies Record<string, Sender>;

// Object.keys widens the keys to string.
const OPERATION_NAMES = Object.keys(SENDERS) as (keyof typeof SENDERS)[];

const operationArbitrary = fc.record({
  name: fc.oneof(fc.constantFrom(...OPERATION_NAMES), fc.constantFrom('like', 'comment', 'redeem', 'reject')),
  memberIndex: fc.nat(MEMBER_COUNT - 1),
  targetIndex: fc.nat(29),
});

const ruleArbitrary = fc.record({
  reason: fc.constantFrom(...awardReasonSchema.options),
  amount: fc.nat(20),
  dailyCap: fc.option(fc.integer({ min: 1, max: 3 })),
});

/** The operations and the rule changes of one round are sent at once. */
export const roundArbitrary = fc.record({
  isNewDay: fc.boolean(),
  operations: fc.array(operationArbitrary, { minLength: 15, maxLength: 30 }),
  ruleChanges: fc.array(ruleArbitrary, { maxLength: 2 }),
});
export type Round = typeof roundArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export async function sendRound(fixture: Fixture, { operations, ruleChanges }: Round): Promise<Response[]> {
  const responses = await Promise.all([
    ...operations.map(({ name, memberIndex, targetIndex }) =>
      SENDERS[name](fixture, getElement(fixture.members, memberIndex), targetIndex),
    ),
    ...ruleChanges.map(({ reason, ...rule }) =>
      fixture.admin.client.put(`/admin/point-rules/${reason}`, rule),
    ),
  ]);
  return responses.flat();
}
