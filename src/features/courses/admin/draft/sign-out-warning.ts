import { t } from 'i18next';
import { useStoredDraftIndex } from './stored-drafts';

/** Signing out erases the stored drafts, so its confirmation `message` gets a paragraph that names them. */
export function addUnsavedDraftWarning(message: string): string {
  const { entries } = useStoredDraftIndex.getState();
  if (entries.length === 0) {
    return message;
  }
  const titleLines = entries.map(({ title }) => `• ${title || t('courseAdmin.untitledCourse')}`);
  return [t('courseAdmin.signOutWarning', { count: entries.length }), ...titleLines, '', message].join('\n');
}
