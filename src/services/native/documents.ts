import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { Documents } from '../documents';

const ANDROID_ACTION_VIEW = 'android.intent.action.VIEW';
const ANDROID_FLAG_GRANT_READ_URI_PERMISSION = 1;

export const documents: Documents = {
  async pickDocuments({ allowsMultiple }) {
    // The upload reads the file later, when the provider's own URI may no longer be readable.
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
      uri,
      fileName: name,
      mimeType: mimeType ?? 'application/octet-stream',
      sizeBytes: size ?? new File(uri).size,
    }));
  },

  async openRemoteDocument(url) {
    await openURL(url);
  },

  async openLocalDocument(uri, mimeType) {
    if (Platform.OS !== 'android') {
      await openURL(uri);
      return;
    }
    // openURL would not grant the viewer permission to read the file.
    await startActivityAsync(ANDROID_ACTION_VIEW, {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: ANDROID_FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
