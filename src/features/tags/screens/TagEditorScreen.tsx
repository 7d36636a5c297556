import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/api-error';
import { LIMITS } from '@/api/limits';
import type { AdminTag, TagInput } from '@/api/tags.api';
import { FormTextField } from '@/components/forms/FormTextField';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { Notice } from '@/components/ui/Notice';
import type { ScreenProps } from '@/lib/screen-types';
import { showToast } from '@/lib/toast';
import { DimensionField } from '../components/DimensionField';
import { useDeleteTag, useSaveTag } from '../queries';

export function TagEditorScreen({ route }: ScreenProps<'TagEditor'>) {
  const { t } = useTranslation();
  const tag = route.params?.tag;
  const { control, handleSubmit, setError, formState } = useForm<TagInput>({
    defaultValues: { name: tag?.name ?? '', dimension: tag?.dimension ?? 'region' },
  });
  const { field: dimension } = useController({ control, name: 'dimension' });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const saveTag = useSaveTag(tag?.id);
  const deleteTag = useDeleteTag();

  function finishEditing(message: string) {
    showToast('success', message);
    leaveScreen();
  }

  function submitForm(values: TagInput) {
    saveTag.submitRequest(values, {
      onSuccess: () => finishEditing(t(tag ? 'common.saved' : 'tags.created')),
      onError: (error) =>
        hasErrorCode(error, 'tag_exists') &&
        setError('name', { message: t('errors.tag_exists') }, { shouldFocus: true }),
    });
  }

  async function confirmDeletion({ id, name }: AdminTag) {
    const isConfirmed = await requestConfirmation({
      title: t('tags.deleteTitle', { name }),
      message: t('tags.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteTag.submitRequest(id, { onSuccess: () => finishEditing(t('tags.deleted')) });
    }
  }

  return (
    <Screen
      header={<Header title={t(tag ? 'tags.editTag' : 'tags.newTag')} />}
      footer={
        <Button
          label={t(tag ? 'common.saveChanges' : 'tags.create')}
          isLoading={saveTag.isPending}
          onPress={handleSubmit(submitForm)}
        />
      }
    >
      <ScrollContent gap="xl">
        <FormTextField
          control={control}
          name="name"
          label={t('tags.name')}
          placeholder={t('tags.namePlaceholder')}
          characterLimit={LIMITS.titleLength}
        />
        <DimensionField value={dimension.value} onChange={dimension.onChange} />
        {tag?.isUsedByContent && <Notice icon="lock-closed" message={t('tags.inUse')} />}
        {tag && !tag.isUsedByContent && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('tags.deleteTag')}
            isLoading={deleteTag.isPending}
            onPress={() => confirmDeletion(tag)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
