import type { Services } from '@/services/services';
import type { Document } from './document';
import { downloadDocument, findDownloadUri, getDocumentUrl } from './downloads';

function shareCopy({ sharing }: Services, { mimeType, title }: Document, uri: string): Promise<void> {
  return sharing.shareFile(uri, { mimeType, title });
}

/** The share sheet takes only local files. */
async function downloadAndShare(services: Services, document: Document): Promise<void> {
  await downloadDocument(services.fileStore, document);
  const uri = await findDownloadUri(services.fileStore, document);
  if (uri) {
    await shareCopy(services, document, uri);
  }
}

/** Opens the copy on the phone, or else a signed link, in the system's viewer. The share sheet is the fallback. */
export async function openDocument(services: Services, document: Document): Promise<void> {
  const { documents, fileStore } = services;
  const uri = await findDownloadUri(fileStore, document);
  if (uri) {
    await documents.openLocalDocument(uri, document.mimeType).catch(() => shareCopy(services, document, uri));
  } else {
    const url = await getDocumentUrl(document);
    await documents.openRemoteDocument(url).catch(() => downloadAndShare(services, document));
  }
}
