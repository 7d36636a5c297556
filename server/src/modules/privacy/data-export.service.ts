import type { ActorContext, Context } from '../../context.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { getObjectKey } from '../media/media.service.ts';
import { getUser } from '../members/members.service.ts';
import { selectPersonalRecords } from './data-export.repository.ts';
import type { DataExport } from './privacy.schemas.ts';

async function readPhotoDataUrl({ storage }: Context, fileId: string): Promise<string> {
  const bytes = await storage.readObject(getObjectKey(fileId, 'display'));
  return `data:image/webp;base64,${bytes.toString('base64')}`;
}

export async function exportOwnData(context: ActorContext): Promise<DataExport> {
  const { database, config, actor, now } = context;
  const account = await getUser(context, actor.id);
  const photo = account.photoFileId && (await readPhotoDataUrl(context, account.photoFileId));
  const records = await selectPersonalRecords(database, actor.id);
  await recordAuditEvent(context, { action: 'own_data_exported', memberId: actor.id });
  return { companyName: config.COMPANY_NAME, exportedAt: now, account, photo, records };
}
