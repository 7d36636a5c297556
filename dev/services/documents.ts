import type { Documents } from '@/services/documents';
import { getDocumentAsync } from 'expo-document-picker';

async function openInNewTab(url: string): Promise<void> {
  window.open(url);
}

export const documents: Documents = {
  async pickDocuments({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
    return (assets ?? []).map(({ uri, name, mimeType, size = 0 }) => ({
      uri,
      fileName: name,
      // A browser reports an unknown type as the empty string.
      mimeType: mimeType || 'application/octet-stream',
      sizeBytes: size,
    }));
  },
  openRemoteDocument: openInNewTab,
  openLocalDocument: openInNewTab,
};
