import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FileDirectory } from '@/api/files.api';
import { LIMITS } from '@/api/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/FilterChips';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/lib/toast';
import { useRenameFileDirectory } from '../queries';

export interface DirectoryFilterProps {
  directories: FileDirectory[];
  /** Undefined selects every directory. */
  selectedName: string | undefined;
  onSelect: (name: string | undefined) => void;
}

function RenameForm({ name, onRenamed }: { name: string; onRenamed: (newName: string) => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { newName: name } });
  const renameDirectory = useRenameFileDirectory();

  function submitName({ newName }: { newName: string }) {
    renameDirectory.submitRequest({ name, newName }, { onSuccess: () => onRenamed(newName.trim()) });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="newName"
        label={t('files.directoryName')}
        hint={t('files.mergeHint')}
        characterLimit={LIMITS.titleLength}
        returnKeyType="done"
        onSubmitEditing={() => handleSubmit(submitName)()}
      />
      <Button
        label={t('common.save')}
        isLoading={renameDirectory.isPending}
        onPress={handleSubmit(submitName)}
      />
    </>
  );
}

/** The admin list's directory chips, with the action that renames the selected directory. */
export function DirectoryFilter({ directories, selectedName, onSelect }: DirectoryFilterProps) {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  const selectedDirectory = directories.find(({ name }) => name === selectedName);

  function finishRenaming(newName: string) {
    setIsRenaming(false);
    onSelect(newName);
    showToast('success', t('files.directoryRenamed'));
  }

  return (
    <>
      <FilterChips
        label={t('files.directories')}
        unfilteredLabel={t('files.allDirectories')}
        options={directories.map(({ name }) => ({ value: name, label: name, icon: 'folder-outline' }))}
        value={selectedName}
        onChange={onSelect}
      />
      {selectedDirectory && (
        <SectionHeader
          title={t('files.fileCount', { count: selectedDirectory.itemCount })}
          action={{
            label: t('files.rename'),
            accessibilityLabel: t('files.renameDirectory'),
            onPress: () => setIsRenaming(true),
          }}
        />
      )}
      <Sheet isOpen={isRenaming} title={t('files.renameDirectory')} onClose={() => setIsRenaming(false)}>
        <RenameForm name={selectedName ?? ''} onRenamed={finishRenaming} />
      </Sheet>
    </>
  );
}
