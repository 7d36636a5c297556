import { getLocales } from 'expo-localization';
import { createConnectionError, resolveApiUrl } from '@/api/client';
import { createExport, type ExportSource } from '@/api/exports.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { useServices } from '@/services/services';

const DIRECTORY_NAME = 'exports';

/** Where a comma marks decimals, Excel expects semicolons between cells. */
function getDelimiter() {
  return getLocales()[0].decimalSeparator === ',' ? ';' : ',';
}

/** Downloads a CSV file and opens the share sheet with it. */
export function useExport() {
  const { fileStore, sharing } = useServices();

  async function shareExport(source: ExportSource): Promise<void> {
    const { url, fileName } = await createExport({ source, delimiter: getDelimiter() });
    const path = [DIRECTORY_NAME, fileName];
    // The receiving app may read the file after the sheet has closed, so it is deleted only by the next export.
    await fileStore.deleteDirectory([DIRECTORY_NAME]);
    await fileStore.downloadFile(resolveApiUrl(url), path).catch((error: unknown) => {
      throw createConnectionError(error);
    });

    const uri = await fileStore.getFileUri(path);
    if (!uri) {
      throw new Error(`file ${fileName} is missing after its download`);
    }
    await sharing.shareFile(uri, { mimeType: 'text/csv', title: fileName });
  }

  return useApiMutation({ mutationFn: shareExport });
}
