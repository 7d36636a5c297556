import { File, UploadType } from 'expo-file-system';
import type { FileTransfer } from '../file-transfer';

export const fileTransfer: FileTransfer = {
  getFileSize: async (uri) => new File(uri).size,

  uploadFile: (uri, url, { onProgress, signal }) =>
    new File(uri).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.BINARY_CONTENT,
      headers: { 'Content-Type': 'application/octet-stream' },
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
      signal,
    }),
};
