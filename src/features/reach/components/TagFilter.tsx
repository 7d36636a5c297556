import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tag } from '@/api/tags.api';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FilterButton } from '@/components/ui/FilterButton';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { groupTagsByDimension } from '@/features/tags/dimensions';

export interface TagFilterProps {
  tags: Tag[];
  /** Undefined stands for all tags. */
  tagId: string | undefined;
  onChange: (tagId: string | undefined) => void;
}

export function TagFilter({ tags, tagId, onChange }: TagFilterProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function renderChoice(label: string, id?: string) {
    function selectTag() {
      onChange(id);
      setIsOpen(false);
    }
    return <ChoiceChip key={id} role="radio" label={label} isSelected={id === tagId} onPress={selectTag} />;
  }

  return (
    <>
      <FilterButton
        icon="pricetag-outline"
        name={t('reach.confirmations.tag')}
        value={tags.find((tag) => tag.id === tagId)?.name ?? t('reach.confirmations.allTags')}
        isSet={tagId !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('reach.confirmations.tag')} onClose={() => setIsOpen(false)}>
        <Row>{renderChoice(t('reach.confirmations.allTags'))}</Row>
        {groupTagsByDimension(tags, '').map((group) => (
          <Column key={group.dimension} gap="sm">
            <Text variant="caption" tone="muted">
              {t(`tags.dimensions.${group.dimension}`)}
            </Text>
            <Row gap="sm" isWrapping>
              {group.tags.map((tag) => renderChoice(tag.name, tag.id))}
            </Row>
          </Column>
        ))}
      </Sheet>
    </>
  );
}
