import type { ActorContext, Context } from '../../context.ts';
import {
  presentAdminAudience,
  presentMemberAudience,
  presentSchedule,
} from '../content/content.presenter.ts';
import { calculatePercentages } from './percentages.ts';
import type { PollRow, PollStateRow } from './polls.repository.ts';
import type { AdminPoll, Poll } from './polls.schemas.ts';

function presentOptions(row: PollRow): Poll['options'] {
  const options = row.options.toSorted((first, second) => first.sortIndex - second.sortIndex);
  const percentages = calculatePercentages(options.map((option) => option.votes));
  return options.map(({ id, label, votes }, index) => ({ id, label, votes, percent: percentages[index] }));
}

export function presentAdminPoll({ now }: Context, row: PollRow): AdminPoll {
  const audience = presentAdminAudience(row);
  // The feed calls this for every poll, and spreading the row is much slower than naming its fields.
  return {
    kind: 'poll',
    id: row.id,
    status: row.status,
    question: row.title,
    options: presentOptions(row),
    voteCount: row.options.reduce((sum, option) => sum + option.votes, 0),
    closesAt: row.closesAt,
    // A draft does not close: it gets a new closing time when it is published.
    isClosed: row.publishedAt !== null && row.closesAt <= now,
    tagIds: audience.tagIds,
    isEmployeesOnly: audience.isEmployeesOnly,
    schedule: presentSchedule(row),
    publishedAt: row.publishedAt,
    createdAt: row.createdAt,
  };
}

export function presentPoll(context: ActorContext, row: PollRow, state: PollStateRow): Poll {
  const poll = presentAdminPoll(context, row);
  const areResultsShown = state.votedOptionId !== null || poll.isClosed;
  return {
    ...poll,
    tagIds: presentMemberAudience(context.actor, row).tagIds,
    options: areResultsShown ? poll.options : poll.options.map(({ id, label }) => ({ id, label })),
    voteCount: areResultsShown ? poll.voteCount : undefined,
    votedOptionId: state.votedOptionId,
    votePoints: state.votePoints,
  };
}
