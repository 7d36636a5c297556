import type { FileTransfer } from '@/services/file-transfer';
import axios from 'axios';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const fileTransfer: FileTransfer = {
  getFileSize: async (uri) => (await readBlob(uri)).size,

  async uploadFile(uri, url, { onProgress, signal }) {
    const { status, data } = await axios.put<string>(url, await readBlob(uri), {
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      signal,
    });
    return { status, body: data };
  },
};
