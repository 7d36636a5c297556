import type { ActorContext } from '../../context.ts';
import { ConflictError, InvalidInputError, requireFound } from '../../http/errors.ts';
import { lockUsers } from '../members/members.repository.ts';
import { awardActorPoints } from '../points/ledger.service.ts';
import { presentPoll } from './polls.presenter.ts';
import { findVisiblePoll, incrementVoteCount, insertVote, lockPollRow } from './polls.repository.ts';
import type { Poll, VoteResult } from './polls.schemas.ts';

export function createPollClosedError(id: string, closesAt: Date): ConflictError {
  return new ConflictError({
    code: 'poll_closed',
    userMessage: 'This poll has closed',
    logMessage: `poll ${id} closed at ${closesAt.toISOString()}`,
  });
}

export async function getPoll(context: ActorContext, id: string): Promise<Poll> {
  const row = await findVisiblePoll(context.database, context.actor, id, context.now);
  const poll = requireFound(row, 'poll', id);
  return presentPoll(context, poll, poll);
}

export async function castVote(context: ActorContext, pollId: string, optionId: string): Promise<VoteResult> {
  const { database, actor, now } = context;
  await lockUsers(database, [actor.id]);
  const poll = await getPoll(context, pollId);
  if (poll.votedOptionId !== null) {
    throw new ConflictError({
      code: 'already_voted',
      userMessage: 'You have already voted in this poll',
      logMessage: `user ${actor.id} has already voted in poll ${pollId}`,
    });
  }

  const pointsChange = await awardActorPoints(context, {
    reason: 'poll',
    refId: pollId,
    description: poll.question,
  });
  // The poll's row is locked last because every voter waits for it. A refusal below rolls the award back.
  const { closesAt } = requireFound(await lockPollRow(database, pollId), 'poll', pollId);
  if (closesAt <= now) {
    throw createPollClosedError(pollId, closesAt);
  }
  if (!(await incrementVoteCount(database, pollId, optionId))) {
    throw new InvalidInputError({ optionId: `poll ${pollId} has no option ${optionId}` }, 'unknown_option');
  }
  await insertVote(database, { pollId, userId: actor.id, optionId, createdAt: now });
  return { ...(await getPoll(context, pollId)), ...pointsChange };
}
