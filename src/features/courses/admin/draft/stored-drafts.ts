import type { FileStore } from '@/services/file-store';
import { createAccountStore } from '@/stores/account-store';
import type { CourseDraft } from './draft';

export interface StoredDraftEntry {
  id: string;
  title: string;
  isNewCourse: boolean;
  editedAt: number;
}

/** Only the index. A draft can exceed AsyncStorage's 2 MB per row on Android, so each is a file. */
export const useStoredDraftIndex = createAccountStore<{ entries: StoredDraftEntry[] }>('course-drafts', {
  entries: [],
});

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs file operations in call order, so that a slow write cannot restore a draft that was deleted after it. */
function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

function getDirectoryPath(id: string): string[] {
  return ['course-drafts', id];
}

function getFilePath(id: string): string[] {
  return [...getDirectoryPath(id), 'draft.json'];
}

function listOtherEntries(id: string): StoredDraftEntry[] {
  return useStoredDraftIndex.getState().entries.filter((entry) => entry.id !== id);
}

export function writeStoredDraft(fileStore: FileStore, draft: CourseDraft): Promise<void> {
  const { id, course, fields } = draft;
  const entry = { id, title: fields.title.trim(), isNewCourse: course === null, editedAt: Date.now() };
  useStoredDraftIndex.setState({ entries: [entry, ...listOtherEntries(id)] });
  return enqueueOperation(() => fileStore.writeText(getFilePath(id), JSON.stringify(draft)));
}

export async function readStoredDraft(fileStore: FileStore, id: string): Promise<CourseDraft | null> {
  const text = await enqueueOperation(() => fileStore.readText(getFilePath(id)));
  return text ? JSON.parse(text) : null;
}

export function deleteStoredDraft(fileStore: FileStore, id: string): Promise<void> {
  useStoredDraftIndex.setState({ entries: listOtherEntries(id) });
  return enqueueOperation(() => fileStore.deleteDirectory(getDirectoryPath(id)));
}
