import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column, Row } from '@/components/ui/Stack';
import { useAdminFileDirectories } from '../queries';
import type { FileFormValues } from '../use-file-editor';

const MAX_SUGGESTION_COUNT = 8;

export interface DirectoryFieldProps {
  control: Control<FileFormValues>;
  onChoose: (name: string) => void;
}

/** Chooses an existing directory from suggestions, or names a new one. */
export function DirectoryField({ control, onChoose }: DirectoryFieldProps) {
  const { t } = useTranslation();
  const { data: directories } = useAdminFileDirectories();
  const text = useWatch({ control, name: 'directoryName' }).trim().toLowerCase();
  const names = directories?.map(({ name }) => name) ?? [];
  const selectedName = names.find((name) => name.toLowerCase() === text);
  const matchingNames = selectedName ? names : names.filter((name) => name.toLowerCase().includes(text));
  const suggestions = matchingNames.filter(
    (name, index) => index < MAX_SUGGESTION_COUNT || name === selectedName,
  );

  return (
    <Column>
      <FormTextField
        control={control}
        name="directoryName"
        label={t('files.directory')}
        placeholder={t('files.directoryPlaceholder')}
        hint={directories && text && !selectedName ? t('files.newDirectoryHint') : undefined}
        characterLimit={LIMITS.titleLength}
      />
      {suggestions.length > 0 && (
        <Row role="radiogroup" aria-label={t('files.directories')} gap="sm" isWrapping>
          {suggestions.map((name) => (
            <ChoiceChip
              key={name}
              role="radio"
              icon="folder-outline"
              label={name}
              isSelected={name === selectedName}
              onPress={() => onChoose(name)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
