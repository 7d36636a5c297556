import type { ActorContext, Context } from '../../context.ts';
import {
  presentAdminAudience,
  presentMemberAudience,
  presentSchedule,
} from '../content/content.presenter.ts';
import { calculatePercentages } from './percentages.ts';
import type { MemberPollRow, PollRow } from './polls.repository.ts';
import type { AdminPoll, Poll } from './polls.schemas.ts';

export function presentAdminPoll({ now }: Context, row: PollRow): AdminPoll {
  const options = row.options.toSorted((first, second) => first.sortIndex - second.sortIndex);
  const percentages = calculatePercentages(options.map((option) => option.votes));
  return {
    ...row,
    ...presentAdminAudience(row),
    kind: 'poll',
    question: row.title,
    schedule: presentSchedule(row),
    options: options.map((option, index) => ({ ...option, percent: percentages[index] })),
    voteCount: options.reduce((sum, option) => sum + option.votes, 0),
    // A draft does not close: it gets a new closing time when it is published.
    isClosed: row.publishedAt !== null && row.closesAt <= now,
  };
}

export function presentPoll(context: ActorContext, row: MemberPollRow): Poll {
  const { options, voteCount, ...poll } = presentAdminPoll(context, row);
  const { votedOptionId, votePoints } = row;
  const results =
    votedOptionId !== null || poll.isClosed
      ? { options, voteCount }
      : { options: options.map(({ id, label }) => ({ id, label })) };
  return { ...poll, ...presentMemberAudience(context.actor, row), ...results, votedOptionId, votePoints };
}
