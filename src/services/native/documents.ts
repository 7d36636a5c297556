import { openURL } from 'expo-linking';
import type { Documents } from '../documents';

export const documents: Documents = {
  async openRemoteDocument(url) {
    await openURL(url);
  },
};
