import { isDeepStrictEqual } from 'node:util';
import type { ActorContext, Context } from '../../context.ts';
import { ConflictError, InvalidInputError, requireFound } from '../../http/errors.ts';
import { assertFutureInstant } from '../../http/future-instant.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { createContent, lockContent, updateContent } from '../content/content.service.ts';
import { presentAdminPoll } from './polls.presenter.ts';
import {
  findPoll,
  insertPoll,
  lockPollRow,
  replacePollOptions,
  selectAdminPolls,
  updateClosingTime,
} from './polls.repository.ts';
import type { AdminPoll, AdminPollsQuery, CreatePollInput, UpdatePollInput } from './polls.schemas.ts';
import { createPollClosedError } from './polls.service.ts';

export async function listAdminPolls(context: Context, query: AdminPollsQuery): Promise<Page<AdminPoll>> {
  const rows = await selectAdminPolls(context.database, query);
  const page = buildPage(rows, query.limit, (row) => [row.createdAt, row.id]);
  return mapPage(page, (row) => presentAdminPoll(context, row));
}

export async function getAdminPoll(context: Context, id: string): Promise<AdminPoll> {
  return presentAdminPoll(context, requireFound(await findPoll(context.database, id), 'poll', id));
}

/** Returns the poll, and keeps other edits and new votes out until the transaction ends. */
async function lockPoll(context: Context, id: string): Promise<AdminPoll> {
  await lockContent(context, 'poll', id);
  await lockPollRow(context.database, id);
  return getAdminPoll(context, id);
}

function assertClosesAfterSchedule(closesAt: Date, scheduledAt: Date | null | undefined): void {
  if (scheduledAt && closesAt <= scheduledAt) {
    throw new InvalidInputError({
      closesAt: `${closesAt.toISOString()} is not after scheduledAt ${scheduledAt.toISOString()}`,
    });
  }
}

export async function createPoll(context: ActorContext, input: CreatePollInput): Promise<AdminPoll> {
  assertFutureInstant('closesAt', input.closesAt, context.now);
  assertClosesAfterSchedule(input.closesAt, input.scheduledAt);

  const id = await createContent(context, 'poll', { ...input, title: input.question });
  await insertPoll(context.database, id, input.closesAt);
  await replacePollOptions(context.database, id, input.options);
  return getAdminPoll(context, id);
}

async function changeOptions({ database }: Context, poll: AdminPoll, labels: string[]): Promise<void> {
  const currentLabels = poll.options.map((option) => option.label);
  if (isDeepStrictEqual(labels, currentLabels)) {
    return;
  }
  if (poll.voteCount > 0) {
    throw new ConflictError({
      code: 'poll_has_votes',
      userMessage: 'The options cannot change after the first vote',
      logMessage: `poll ${poll.id} has voteCount ${poll.voteCount}, expected 0`,
    });
  }
  await replacePollOptions(database, poll.id, labels);
}

async function changeClosingTime({ database }: Context, poll: AdminPoll, closesAt: Date): Promise<void> {
  if (closesAt.getTime() === poll.closesAt.getTime()) {
    return;
  }
  // A closed poll has shown its results to members who did not vote, so it does not open again.
  if (poll.isClosed) {
    throw createPollClosedError(poll.id, poll.closesAt);
  }
  await updateClosingTime(database, poll.id, closesAt);
}

export async function updatePoll(context: Context, id: string, input: UpdatePollInput): Promise<AdminPoll> {
  const poll = await lockPoll(context, id);
  if (input.status === 'published' && poll.publishedAt === null) {
    assertFutureInstant('closesAt', input.closesAt ?? poll.closesAt, context.now);
  }

  if (input.options) {
    await changeOptions(context, poll, input.options);
  }
  if (input.closesAt) {
    await changeClosingTime(context, poll, input.closesAt);
  }
  await updateContent(context, 'poll', id, { ...input, title: input.question });
  const { closesAt, schedule } = await getAdminPoll(context, id);
  assertClosesAfterSchedule(closesAt, schedule?.publishAt);
  return getAdminPoll(context, id);
}

export async function closePoll(context: Context, id: string): Promise<AdminPoll> {
  const poll = await lockPoll(context, id);
  if (poll.publishedAt === null) {
    throw new ConflictError({
      code: 'poll_not_published',
      userMessage: 'This poll has not been published',
      logMessage: `poll ${id} has publishedAt null`,
    });
  }
  if (poll.isClosed) {
    throw createPollClosedError(id, poll.closesAt);
  }

  await updateClosingTime(context.database, id, context.now);
  await recordAuditEvent(context, { action: 'poll_closed', title: poll.question });
  return getAdminPoll(context, id);
}
