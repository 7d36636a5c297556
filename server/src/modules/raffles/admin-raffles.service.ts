import type { ActorContext, Context } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { assertFutureInstant } from '../../http/future-instant.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { createContent, lockContent, updateContent } from '../content/content.service.ts';
import { requireAttachableFiles } from '../media/media.service.ts';
import { drawRaffleJobType, drawWinner } from './draw.service.ts';
import { normalizeRules } from './raffle-rules.ts';
import { presentAdminRaffle } from './raffles.presenter.ts';
import {
  findAdminRaffle,
  getSortValues,
  insertRaffle,
  markRaffleCancelled,
  selectAdminRaffles,
  updateRaffleRow,
} from './raffles.repository.ts';
import type { AdminRaffle, CreateRaffleInput, RafflesQuery, UpdateRaffleInput } from './raffles.schemas.ts';
import { lockOpenRaffle } from './raffles.service.ts';

/** Checks the picture and returns the raffle's file list, or undefined when the request leaves the picture as it is. */
async function requireImageFileIds(
  context: ActorContext,
  imageFileId: string | null | undefined,
): Promise<string[] | undefined> {
  if (imageFileId === undefined) {
    return undefined;
  }
  const fileIds = imageFileId === null ? [] : [imageFileId];
  await requireAttachableFiles(context, { fieldName: 'imageFileId', fileIds, expectedKind: 'image' });
  return fileIds;
}

function scheduleDraw(context: Context, raffleId: string, drawAt: Date): Promise<void> {
  return enqueueJob(context, drawRaffleJobType, { raffleId }, drawAt);
}

export async function listAdminRaffles(context: Context, query: RafflesQuery): Promise<Page<AdminRaffle>> {
  const rows = await selectAdminRaffles(context.database, query);
  const page = buildPage(rows, query.limit, (row) => getSortValues(query.phase, row));
  return mapPage(page, (row) => presentAdminRaffle(context, row));
}

export async function getAdminRaffle(context: Context, id: string): Promise<AdminRaffle> {
  return presentAdminRaffle(context, requireFound(await findAdminRaffle(context.database, id), 'raffle', id));
}

export async function createRaffle(context: ActorContext, input: CreateRaffleInput): Promise<AdminRaffle> {
  assertFutureInstant('drawAt', input.drawAt, context.now);
  const fileIds = await requireImageFileIds(context, input.imageFileId);

  const id = await createContent(context, 'raffle', { ...input, fileIds, status: 'published' });
  await insertRaffle(context.database, id, { ...input, rules: normalizeRules(input.rules) });
  await scheduleDraw(context, id, input.drawAt);
  return getAdminRaffle(context, id);
}

export async function updateRaffle(
  context: ActorContext,
  id: string,
  input: UpdateRaffleInput,
): Promise<AdminRaffle> {
  await lockContent(context, 'raffle', id);
  const { drawAt } = await lockOpenRaffle(context, id);
  const fileIds = await requireImageFileIds(context, input.imageFileId);

  if (input.drawAt && input.drawAt.getTime() !== drawAt.getTime()) {
    await scheduleDraw(context, id, input.drawAt);
  }
  await updateContent(context, 'raffle', id, { ...input, fileIds });
  await updateRaffleRow(context.database, id, {
    ...input,
    rules: input.rules === undefined ? undefined : normalizeRules(input.rules),
  });
  return getAdminRaffle(context, id);
}

export async function drawRaffle(context: Context, id: string): Promise<AdminRaffle> {
  await lockOpenRaffle(context, id);
  await drawWinner(context, id);
  return getAdminRaffle(context, id);
}

export async function cancelRaffle(context: Context, id: string): Promise<AdminRaffle> {
  await lockOpenRaffle(context, id);
  await markRaffleCancelled(context.database, id, 'admin', context.now);
  const raffle = await getAdminRaffle(context, id);
  await recordAuditEvent(context, { action: 'raffle_cancelled', title: raffle.title });
  return raffle;
}
