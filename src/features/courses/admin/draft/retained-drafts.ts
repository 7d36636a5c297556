import { t } from 'i18next';
import { create } from 'zustand';
import { showToast } from '@/lib/toast';
import type { FileStore } from '@/services/file-store';
import { useUserStore, type User } from '@/stores/session-store';
import { hasUnsavedChanges, type CourseDraft } from './draft';
import { listOpenDrafts } from './open-drafts';
import { readStoredDraft, useStoredDraftIndex, writeStoredDraft } from './stored-drafts';

interface RetainedDrafts {
  userId: string | undefined;
  drafts: CourseDraft[];
}

const NO_DRAFTS: RetainedDrafts = { userId: undefined, drafts: [] };

/** In memory only: a draft contains the server's course, and a 401 must leave none of the account's data on disk. */
export const useRetainedDrafts = create(() => NO_DRAFTS);

/** Copies the account's unsaved drafts into memory. Call it before the account's data is erased. */
export async function retainDrafts(fileStore: FileStore): Promise<void> {
  const userId = useUserStore.getState().user?.id;
  // An open draft may be newer than its file.
  const openDrafts = listOpenDrafts();
  const storedDrafts = await Promise.all(
    useStoredDraftIndex
      .getState()
      .entries.filter(({ id }) => !openDrafts.some((draft) => draft.id === id))
      .map(({ id }) => readStoredDraft(fileStore, id).catch(() => null)),
  );
  const drafts = [...storedDrafts.filter((draft) => draft !== null), ...openDrafts].filter(hasUnsavedChanges);
  useRetainedDrafts.setState({ userId, drafts });
}

/** Stores the retained drafts again when `user` is their author and still an admin, and otherwise discards them. */
export async function restoreRetainedDrafts(fileStore: FileStore, user: User): Promise<void> {
  const { userId, drafts } = useRetainedDrafts.getState();
  useRetainedDrafts.setState(NO_DRAFTS);
  if (drafts.length === 0 || user.id !== userId || user.role === 'member') {
    return;
  }
  try {
    await Promise.all(drafts.map((draft) => writeStoredDraft(fileStore, draft)));
    showToast('success', t('courseAdmin.retainedDrafts.restored'));
  } catch {
    showToast('error', t('courseAdmin.retainedDrafts.restoreFailed'));
  }
}
