import type { Services } from '@/services/services';

/** The file is not deleted afterwards, because the receiving app may read it after the share sheet has closed. */
export async function shareStoredFile(
  { fileStore, sharing }: Services,
  [directoryName, fileName]: [string, string],
  mimeType: string,
): Promise<void> {
  const uri = await fileStore.getFileUri([directoryName, fileName]);
  if (!uri) {
    throw new Error(`file ${directoryName}/${fileName} is missing from the file store`);
  }
  await sharing.shareFile(uri, { mimeType, title: fileName });
}
