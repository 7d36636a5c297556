import { t } from 'i18next';
import type { Schemas } from '@/api/types';
import { shareStoredFile } from '@/features/exports/share-stored-file';
import type { Services } from '@/services/services';

const DIRECTORY_NAME = 'data-export';

export async function shareDataExport(services: Services, dataExport: Schemas['DataExport']): Promise<void> {
  const fileName = t('privacy.export.fileName');
  await services.fileStore.writeText([DIRECTORY_NAME, fileName], JSON.stringify(dataExport, null, 2));
  await shareStoredFile(services, [DIRECTORY_NAME, fileName], 'application/json');
}
