import { t } from 'i18next';
import type { Schemas } from '@/api/types';
import type { Services } from '@/services/services';

/** The file stays until the next export or sign-out, because the receiving app may read it after the sheet closes. */
export async function shareDataExport(
  { fileStore, sharing }: Pick<Services, 'fileStore' | 'sharing'>,
  dataExport: Schemas['DataExport'],
): Promise<void> {
  const fileName = t('privacy.export.fileName');
  const path = ['data-export', fileName];
  await fileStore.writeText(path, JSON.stringify(dataExport, null, 2));
  const uri = await fileStore.getFileUri(path);
  if (!uri) {
    throw new Error(`file ${path.join('/')} is missing after writeText`);
  }
  await sharing.shareFile(uri, { mimeType: 'application/json', title: fileName });
}
