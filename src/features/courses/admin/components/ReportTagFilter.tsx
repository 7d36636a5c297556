import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/forms/SelectField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TagSelector } from '@/features/tags/components/TagSelector';
import { useTags } from '@/features/tags/queries';

export interface ReportTagFilterProps {
  tagId: string | undefined;
  onChange: (tagId: string | undefined) => void;
}

export function ReportTagFilter({ tagId, onChange }: ReportTagFilterProps) {
  const { t } = useTranslation();
  const { data: tags } = useTags();
  const [isOpen, setIsOpen] = useState(false);

  function chooseTag(newTagId: string | undefined) {
    setIsOpen(false);
    onChange(newTagId);
  }

  return (
    <>
      <SelectField
        label={t('courseAdmin.report.filterByTag')}
        valueText={tags?.find(({ id }) => id === tagId)?.name}
        placeholder={t('courseAdmin.report.anyTag')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('courseAdmin.report.filterByTag')}
        footer={
          <Button
            variant="secondary"
            label={t('courseAdmin.report.clearFilters')}
            onPress={() => chooseTag(undefined)}
          />
        }
      >
        <TagSelector tagIds={tagId ? [tagId] : []} onChange={(tagIds) => chooseTag(tagIds.at(-1))} />
      </Sheet>
    </>
  );
}
