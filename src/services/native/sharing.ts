import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  shareFile: (uri, { mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};
