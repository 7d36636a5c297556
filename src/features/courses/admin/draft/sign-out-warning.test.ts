import { initializeI18n } from '@/i18n/i18n';
import { resetAccountStores } from '@/stores/account-store';
import { createFakeFileStore } from '../../../../../test/fakes/file-store';
import { buildAdminCourse } from '../../../../../test/fixtures/admin-courses';
import { createDraft } from './draft';
import { addUnsavedDraftWarning } from './sign-out-warning';
import { writeStoredDraft } from './stored-drafts';

beforeAll(initializeI18n);
beforeEach(resetAccountStores);

describe('addUnsavedDraftWarning', () => {
  it('returns the message unchanged without stored drafts', () => {
    expect(addUnsavedDraftWarning('Points are kept.')).toBe('Points are kept.');
  });

  it('names every stored draft before the message', async () => {
    const fileStore = createFakeFileStore();
    await writeStoredDraft(fileStore, createDraft(null));
    await writeStoredDraft(fileStore, createDraft(buildAdminCourse({ title: 'Safety' })));

    expect(addUnsavedDraftWarning('Points are kept.').split('\n')).toEqual([
      'Your unsaved changes to these courses will be erased:',
      '• Safety',
      '• Untitled course',
      '',
      'Points are kept.',
    ]);
  });
});
