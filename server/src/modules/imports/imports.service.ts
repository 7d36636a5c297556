import type { ActorContext, Context } from '../../context.ts';
import { ConflictError, requireFound } from '../../http/errors.ts';
import {
  buildPage,
  mapPage,
  type InstantPageQuery,
  type NamePageQuery,
  type Page,
} from '../../http/pagination.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { queuePacedInvitations } from '../members/paced-invitations.service.ts';
import { presentPerson } from '../members/person.ts';
import { countMissingMembers, selectMissingMembers } from './accounts.repository.ts';
import {
  deleteImportRow,
  findImport,
  lockImportStatus,
  selectImports,
  selectUninvitedUserIds,
  updateImportRow,
  type MemberImportRow,
} from './imports.repository.ts';
import type { ImportRow, ImportRowsQuery, MemberImport, MissingMember } from './imports.schemas.ts';
import { selectStagedRows } from './staged-rows.repository.ts';

function presentImport({ config }: Context, row: MemberImportRow): MemberImport {
  return { ...row, invitationsPerMinute: config.INVITATIONS_PER_MINUTE };
}

export async function getImport(context: Context, id: string): Promise<MemberImport> {
  return presentImport(context, requireFound(await findImport(context.database, id), 'import', id));
}

/** A preview counts its missing members again, so that the count equals the length of `listMissingMembers`. */
export async function getImportDetail(context: Context, id: string): Promise<MemberImport> {
  const memberImport = await getImport(context, id);
  if (memberImport.status !== 'preview') {
    return memberImport;
  }
  const missingMemberCount = await countMissingMembers(context.database, id);
  return { ...memberImport, preview: { ...memberImport.preview, missingMemberCount } };
}

export async function listImports(context: Context, query: InstantPageQuery): Promise<Page<MemberImport>> {
  const rows = await selectImports(context.database, query);
  const page = buildPage(rows, query.limit, (row) => [row.createdAt, row.id]);
  return mapPage(page, (row) => presentImport(context, row));
}

export async function lockUnconfirmedImport(context: Context, id: string): Promise<MemberImport> {
  await lockImportStatus(context.database, id);
  const memberImport = await getImport(context, id);
  if (memberImport.status !== 'preview') {
    throw new ConflictError({
      code: 'import_confirmed',
      userMessage: 'This import has already been confirmed',
      logMessage: `import ${id} has status ${memberImport.status}, expected preview`,
    });
  }
  return memberImport;
}

export async function discardImport(context: Context, id: string): Promise<void> {
  await lockUnconfirmedImport(context, id);
  await deleteImportRow(context.database, id);
}

export async function listImportRows(
  context: Context,
  id: string,
  { outcome, cursor, limit }: ImportRowsQuery,
): Promise<Page<ImportRow>> {
  await getImport(context, id);
  const rows = await selectStagedRows(context.database, id, {
    outcome,
    afterLineNumber: cursor?.[0],
    limit: limit + 1,
  });
  const page = buildPage(rows, limit, ({ row }) => [row.lineNumber]);
  return mapPage(page, ({ row: { lineNumber, email = null }, plan }) => ({
    ...plan,
    id: `${id}:${lineNumber}`,
    lineNumber,
    email,
  }));
}

export async function listMissingMembers(
  context: Context,
  id: string,
  query: NamePageQuery,
): Promise<Page<MissingMember>> {
  const { status } = await getImport(context, id);
  // Applied rows are deleted, so after the confirmation their members would appear to be missing.
  const rows = status === 'preview' ? await selectMissingMembers(context.database, id, query) : [];
  const page = buildPage(rows, query.limit, (row) => [row.name, row.id]);
  return mapPage(page, (row) => ({ ...row, ...presentPerson(context, row) }));
}

/** Invites the accounts that the import created and that nobody has invited yet. */
export async function inviteImportedMembers(context: ActorContext, id: string): Promise<MemberImport> {
  const { database } = context;
  await lockImportStatus(database, id);
  const { status } = await getImport(context, id);
  if (status !== 'completed') {
    throw new ConflictError({
      code: 'import_not_completed',
      userMessage: 'Wait until the import has finished',
      logMessage: `import ${id} has status ${status}, expected completed`,
    });
  }

  const { invitedUserIds, lastSendAt } = await queuePacedInvitations(
    context,
    await selectUninvitedUserIds(database, id),
  );
  if (lastSendAt) {
    await updateImportRow(database, id, { lastInvitationAt: lastSendAt });
    await recordAuditEvent(context, { action: 'members_invited', memberCount: invitedUserIds.length });
  }
  return getImport(context, id);
}
