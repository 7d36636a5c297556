export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export interface TransferOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface FileTransfer {
  getFileSize(uri: string): Promise<number>;
  /** Streams a local file as the body of a PUT request. Resolves for any response status. */
  uploadFile(uri: string, url: string, options: TransferOptions): Promise<{ status: number; body: string }>;
}
