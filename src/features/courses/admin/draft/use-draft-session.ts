import { t } from 'i18next';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showToast } from '@/lib/toast';
import type { FileStore } from '@/services/file-store';
import { useServices } from '@/services/services';
import { useSessionStore } from '@/stores/session-store';
import { hasUnsavedChanges, type CourseDraft } from './draft';
import { closeDraft, findOpenDraft, openDraft, useOpenDrafts } from './open-drafts';
import { deleteStoredDraft, writeStoredDraft } from './stored-drafts';

const BACKUP_DELAY_MS = 400;

/** Mirrors an open draft to the phone's storage. Returns the function that stores it once more and stops. */
function startBackup(fileStore: FileStore, builderId: string): () => void {
  const { token } = useSessionStore.getState();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function flushBackup() {
    const draft = findOpenDraft(builderId);
    // The end of a session erases the account's files, and a late write would restore this one.
    if (timeoutId !== undefined && draft && useSessionStore.getState().token === token) {
      const operation = hasUnsavedChanges(draft)
        ? writeStoredDraft(fileStore, draft)
        : deleteStoredDraft(fileStore, draft.id);
      operation.catch(() => showToast('error', t('courseAdmin.builder.backupFailed')));
    }
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  const unsubscribe = useOpenDrafts.subscribe((state, previousState) => {
    if (state[builderId] !== previousState[builderId]) {
      timeoutId ??= setTimeout(flushBackup, BACKUP_DELAY_MS);
    }
  });
  const appStateSubscription = AppState.addEventListener('change', flushBackup);

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    flushBackup();
  };
}

/** Opens `initialDraft` for as long as the builder is mounted, and keeps its unsaved changes on the phone. */
export function useDraftSession(builderId: string, initialDraft: CourseDraft) {
  const { fileStore } = useServices();
  useEffect(() => {
    openDraft(builderId, initialDraft);
    const stopBackup = startBackup(fileStore, builderId);
    return () => {
      stopBackup();
      closeDraft(builderId);
    };
  }, [builderId, fileStore, initialDraft]);

  return useOpenDrafts((state) => state[builderId]) ?? { draft: initialDraft, resetCount: 0 };
}
