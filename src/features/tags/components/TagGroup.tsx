import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tag, TagDimension } from '@/api/tags.api';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { DIMENSION_APPEARANCE } from '../dimensions';

// Wrapping chips cannot be virtualised, and a company can have hundreds of tags.
const COLLAPSED_TAG_COUNT = 12;

export interface TagGroupProps {
  dimension: TagDimension;
  tags: Tag[];
  selectedIds: string[];
  onToggle: (tagId: string) => void;
}

/** One dimension's chips. Until it is expanded, it shows its first tags and the selected ones. */
export function TagGroup({ dimension, tags, selectedIds, onToggle }: TagGroupProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t(`tags.dimensions.${dimension}`);
  const shownTags = tags.filter(
    (tag, index) => isExpanded || index < COLLAPSED_TAG_COUNT || selectedIds.includes(tag.id),
  );
  const hiddenCount = tags.length - shownTags.length;

  return (
    <Column gap="sm">
      <Text role="heading" variant="overline" tone={DIMENSION_APPEARANCE[dimension].tone}>
        {title}
      </Text>
      <Row gap="sm" isWrapping>
        {shownTags.map((tag) => (
          <ChoiceChip
            key={tag.id}
            label={tag.name}
            isSelected={selectedIds.includes(tag.id)}
            onPress={() => onToggle(tag.id)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            isCompact
            variant="ghost"
            label={t('tags.showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Column>
  );
}
