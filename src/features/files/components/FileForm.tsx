import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { AudienceField } from '@/features/content/components/AudienceField';
import { useFileEditor, type FileEditorOptions } from '../use-file-editor';
import { DirectoryField } from './DirectoryField';
import { DocumentUploads } from './DocumentUploads';
import { GalleryUploads } from './GalleryUploads';

const CREATE_TITLE_KEYS = { document: 'files.addDocuments', gallery: 'files.newGallery' } as const;

export function FileForm(options: FileEditorOptions) {
  const { kind, item } = options;
  const { t } = useTranslation();
  const { control, uploads, ...editor } = useFileEditor(options);
  const { value: audience, onChange: setAudience } = useController({ control, name: 'audience' }).field;

  return (
    <Screen
      header={<Header title={t(item ? `files.editTitles.${kind}` : CREATE_TITLE_KEYS[kind])} />}
      footer={
        <Button
          label={t(item ? 'common.saveChanges' : 'content.publish')}
          isLoading={editor.isSaving}
          onPress={editor.saveItem}
        />
      }
    >
      <ScrollContent gap="lg">
        {kind === 'document' && (
          <DocumentUploads
            uploads={uploads}
            item={item}
            error={editor.fileError}
            onPick={editor.pickDocuments}
          />
        )}
        {editor.isBatch ? (
          <Notice icon="information-circle" message={t('files.titlesFromFileNames')} />
        ) : (
          <FormTextField
            control={control}
            name="title"
            label={t('files.title')}
            placeholder={t(`files.titlePlaceholders.${kind}`)}
            characterLimit={LIMITS.titleLength}
          />
        )}
        <DirectoryField control={control} onChoose={editor.chooseDirectory} />
        <AudienceField value={audience} onChange={setAudience} />
        {/* Last, because a large gallery would push the other fields several screens down. */}
        {kind === 'gallery' && <GalleryUploads uploads={uploads} error={editor.fileError} />}
        {item && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t(`files.deleteLabels.${kind}`)}
            isLoading={editor.isDeleting}
            onPress={() => editor.confirmDeletion(item)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
