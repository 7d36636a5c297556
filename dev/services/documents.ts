import type { Documents } from '@/services/documents';

export const documents: Documents = {
  async openRemoteDocument(url) {
    window.open(url);
  },
};
