import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/api/use-api-mutation';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatTimeAgo, joinCaption } from '@/lib/format';
import { useServices } from '@/services/services';
import { confirmDiscard } from '../confirmations';
import { deleteStoredDraft, useStoredDraftIndex, type StoredDraftEntry } from '../draft/stored-drafts';

/** The courses that have unsaved changes on this phone. */
export function StoredDraftList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileStore } = useServices();
  const entries = useStoredDraftIndex((state) => state.entries);

  async function discardDraft(id: string) {
    if (await confirmDiscard()) {
      await deleteStoredDraft(fileStore, id).catch(showErrorToast);
    }
  }

  function renderEntry({ id, isNewCourse, editedAt, ...entry }: StoredDraftEntry) {
    const title = entry.title || t('courseAdmin.untitledCourse');
    return (
      <ListRow
        key={id}
        icon="create"
        tone="warning"
        title={title}
        subtitle={joinCaption([t('courseAdmin.list.unsavedTitle'), formatTimeAgo(editedAt)])}
        onPress={() => navigation.navigate('CourseBuilder', isNewCourse ? { draftId: id } : { courseId: id })}
        action={
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t('courseAdmin.list.discardUnsaved', { title })}
            onPress={() => discardDraft(id)}
          />
        }
      />
    );
  }

  return entries.length > 0 && <RowGroup>{entries.map(renderEntry)}</RowGroup>;
}
