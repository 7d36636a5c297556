import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import type { Response } from 'express';
import type { ActorContext, Context } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { createId } from '../../lib/ids.ts';
import { getLocalDate } from '../../lib/time.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { findAdminCourse } from '../courses/admin-courses.repository.ts';
import { getLinkExpiry, signPath } from '../media/media-links.ts';
import { requireMustRead } from '../reach/must-reads.service.ts';
import { findExport, insertExport } from './exports.repository.ts';
import type { CreateExportInput, ExportLink, ExportSource } from './exports.schemas.ts';
import { generateRecords } from './tables.service.ts';

const MAX_TITLE_LENGTH = 40;

/** Checks that the source exists, writes the audit entry and returns the words of the file's name. */
async function recordExport(context: ActorContext, source: ExportSource): Promise<string> {
  switch (source.kind) {
    case 'members':
      await recordAuditEvent(context, { action: 'members_exported' });
      return 'members';
    case 'course_report': {
      const { courseId } = source;
      const { title } = requireFound(await findAdminCourse(context.database, courseId), 'course', courseId);
      await recordAuditEvent(context, { action: 'course_report_exported', title });
      return `report ${title}`;
    }
    case 'confirmations': {
      const { title } = await requireMustRead(context, source.postId);
      await recordAuditEvent(context, { action: 'confirmations_exported', title });
      return `confirmations ${title ?? ''}`;
    }
    case 'redemptions':
      await recordAuditEvent(context, { action: 'redemptions_exported' });
      return `redemptions ${source.filters.status ?? ''}`;
    case 'import_template':
      return 'member template';
  }
}

/** The name holds only letters, digits and hyphens, since the phone uses it as a path. */
function createFileName({ config, now }: Context, title: string): string {
  const words =
    [...title.toLowerCase()]
      .slice(0, MAX_TITLE_LENGTH)
      .join('')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words, getLocalDate(now, config.COMPANY_TIME_ZONE)].join('-')}.csv`;
}

export async function createExport(context: ActorContext, request: CreateExportInput): Promise<ExportLink> {
  const id = createId();
  const fileName = createFileName(context, await recordExport(context, request.source));
  const expiresAt = getLinkExpiry(context.now);
  await insertExport(context.database, { id, actorId: context.actor.id, fileName, request, expiresAt });
  return { url: signPath(context, `/exports/${id}`), fileName, expiresAt };
}

export async function sendExport(context: Context, id: string, response: Response): Promise<void> {
  const { fileName, request } = requireFound(await findExport(context.database, id), 'export', id);
  const records = await generateRecords(context, request.source);
  // The Swedish short format, such as 2027-03-10 12:00, is one that Excel reads as a date in every locale.
  const instantFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone: context.config.COMPANY_TIME_ZONE,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const stringifier = stringify({
    bom: true,
    delimiter: request.delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Excel splits at the delimiter of its own locale, which can be the other one.
    quoted_match: /[,;\t\r\n]/,
    cast: { date: (instant) => instantFormat.format(instant) },
  });

  response.attachment(fileName);
  await pipeline(records, stringifier, response);
}
