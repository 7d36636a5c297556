import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tag } from '@/api/tags.api';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TagChips } from '@/features/tags/components/TagChips';
import { TagSelector } from '@/features/tags/components/TagSelector';

export interface MemberTagsCardProps {
  tags: Tag[];
  saveLabel: string;
  isSaving?: boolean;
  /** The picker stays open, with its selection, until `closePicker` is called. */
  onSave: (tagIds: string[], closePicker: () => void) => void;
}

export function MemberTagsCard({ tags, saveLabel, isSaving, onSave }: MemberTagsCardProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const closePicker = () => setIsOpen(false);

  function openPicker() {
    setSelectedIds(tags.map((tag) => tag.id));
    setIsOpen(true);
  }

  return (
    <Card>
      <SectionHeader
        variant="cardTitle"
        title={t('members.tags.title')}
        action={{ label: t('common.edit'), accessibilityLabel: t('members.tags.edit'), onPress: openPicker }}
      />
      {tags.length > 0 ? <TagChips tags={tags} /> : <Text tone="muted">{t('members.tags.none')}</Text>}
      <Sheet
        isOpen={isOpen}
        title={t('members.tags.title')}
        onClose={closePicker}
        footer={
          <Button label={saveLabel} isLoading={isSaving} onPress={() => onSave(selectedIds, closePicker)} />
        }
      >
        <Text variant="caption" tone="secondary">
          {t('members.tags.hint')}
        </Text>
        <TagSelector tagIds={selectedIds} onChange={setSelectedIds} />
      </Sheet>
    </Card>
  );
}
