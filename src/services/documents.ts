export interface Documents {
  openRemoteDocument(url: string): Promise<void>;
}
