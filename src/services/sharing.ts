export interface Sharing {
  /** Opens the system's share sheet for a local file. */
  shareFile(uri: string, options: { mimeType: string; title: string }): Promise<void>;
}
