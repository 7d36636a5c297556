import type { Sharing } from '@/services/sharing';

/** Saves the file as a browser download. */
export const sharing: Sharing = {
  async shareFile(uri, { title }) {
    Object.assign(document.createElement('a'), { href: uri, download: title }).click();
  },
};
