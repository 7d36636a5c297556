import { z } from 'zod';
import type { ActorContext, Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ConflictError, InvalidInputError } from '../../http/errors.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { idSchema } from '../../lib/schemas.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { insertDeactivations, takeDeactivations } from './accounts.repository.ts';
import { createAccounts, deactivateAccounts, updateAccounts, type ApplyContext } from './accounts.service.ts';
import { findImport, lockImportStatus, updateImportRow, type MemberImportRow } from './imports.repository.ts';
import type { MemberImport } from './imports.schemas.ts';
import { getImport, lockUnconfirmedImport } from './imports.service.ts';
import { deleteStagedLines, deleteValidStagedRows, selectStagedRows } from './staged-rows.repository.ts';

// A batch holds its members' row locks, so their own writes wait for it.
const BATCH_SIZE = 250;

export const applyImportJobType = defineJobType('apply_import', z.object({ importId: idSchema }));

export async function confirmImport(
  context: ActorContext,
  id: string,
  deactivateUserIds: string[],
): Promise<MemberImport> {
  const { database, actor } = context;
  const { preview } = await lockUnconfirmedImport(context, id);
  if (preview.ambiguousDate && !preview.dateOrder) {
    throw new ConflictError({
      code: 'import_date_order_required',
      userMessage: 'Choose how the birthdays are written first',
      logMessage: `import ${id} has ambiguous dates and no dateOrder`,
    });
  }
  const deactivationCount = await insertDeactivations(database, id, deactivateUserIds);
  if (deactivationCount !== deactivateUserIds.length) {
    throw new InvalidInputError(
      { deactivateUserIds: 'expected active members who are missing from the file and are not super admins' },
      'import_deactivation_refused',
    );
  }

  await updateImportRow(database, id, {
    status: 'applying',
    actorId: actor.id,
    totalStepCount: preview.rowCounts.create + preview.rowCounts.update + deactivationCount,
  });
  await enqueueJob(context, applyImportJobType, { importId: id });
  return getImport(context, id);
}

/** Applies one batch and returns the import's new counts, or undefined when nothing is left. */
async function applyBatch(context: ApplyContext, memberImport: MemberImportRow) {
  const { database } = context;
  const { id, completedStepCount, createdCount, updatedCount, deactivatedCount } = memberImport;

  const createRows = await selectStagedRows(database, id, { outcome: 'create', limit: BATCH_SIZE });
  if (createRows.length > 0) {
    await deleteStagedLines(database, id, createRows);
    return {
      completedStepCount: completedStepCount + createRows.length,
      createdCount: createdCount + (await createAccounts(context, id, createRows)),
    };
  }
  const updateRows = await selectStagedRows(database, id, { outcome: 'update', limit: BATCH_SIZE });
  if (updateRows.length > 0) {
    await deleteStagedLines(database, id, updateRows);
    return {
      completedStepCount: completedStepCount + updateRows.length,
      updatedCount: updatedCount + (await updateAccounts(context, updateRows)),
    };
  }
  const userIds = await takeDeactivations(database, id, BATCH_SIZE);
  if (userIds.length > 0) {
    return {
      completedStepCount: completedStepCount + userIds.length,
      deactivatedCount: deactivatedCount + (await deactivateAccounts(context, userIds)),
    };
  }
  return undefined;
}

async function completeImport(context: ApplyContext, memberImport: MemberImportRow): Promise<void> {
  const { id, createdCount, updatedCount, deactivatedCount } = memberImport;
  await deleteValidStagedRows(context.database, id);
  await updateImportRow(context.database, id, { status: 'completed' });
  await recordAuditEvent(context, {
    action: 'members_imported',
    createdCount,
    changedCount: updatedCount,
    deactivatedCount,
  });
}

/** A batch's rows are deleted in the transaction that applies them, so a repeated job resumes after the last commit. */
export function applyNextBatch(jobContext: Context, importId: string): Promise<void> {
  return runTransaction(jobContext, async (scope) => {
    await lockImportStatus(scope.database, importId);
    const memberImport = await findImport(scope.database, importId);
    if (memberImport?.status !== 'applying') {
      return;
    }

    const context = { ...scope, actor: { id: memberImport.actorId } };
    const counts = await applyBatch(context, memberImport);
    if (counts) {
      await updateImportRow(context.database, importId, counts);
      await enqueueJob(context, applyImportJobType, { importId });
    } else {
      await completeImport(context, memberImport);
    }
  });
}
