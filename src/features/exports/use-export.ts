import { getLocales } from 'expo-localization';
import { createConnectionError, resolveApiUrl } from '@/api/client';
import { createExport, type ExportSource } from '@/api/exports.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { useAbortController } from '@/lib/use-abort-controller';
import { useServices } from '@/services/services';
import { shareStoredFile } from './share-stored-file';

const DIRECTORY_NAME = 'exports';

/** Where a comma marks decimals, Excel expects semicolons between cells. */
function getDelimiter() {
  return getLocales()[0].decimalSeparator === ',' ? ';' : ',';
}

/** Downloads a CSV file and opens the share sheet with it. Closing the screen or signing out aborts the download. */
export function useExport() {
  const services = useServices();
  const { createSignal, isAborted } = useAbortController();

  async function shareExport(source: ExportSource): Promise<void> {
    const signal = createSignal();
    const { url, fileName } = await createExport({ source, delimiter: getDelimiter() });
    await services.fileStore.deleteDirectory([DIRECTORY_NAME]);
    await services.fileStore
      .downloadFile(resolveApiUrl(url), [DIRECTORY_NAME, fileName], { signal })
      .catch((error: unknown) => {
        throw createConnectionError(error);
      });
    if (!signal.aborted) {
      await shareStoredFile(services, [DIRECTORY_NAME, fileName], 'text/csv');
    }
  }

  return useApiMutation({ mutationFn: shareExport, isErrorShownInline: isAborted });
}
