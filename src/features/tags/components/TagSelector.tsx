import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import type { Tag } from '@/api/tags.api';
import { SearchField } from '@/components/forms/SearchField';
import { QueryState } from '@/components/states/QueryState';
import { RowsSkeleton } from '@/components/states/Skeleton';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/lib/toast';
import { DIMENSION_APPEARANCE, groupTagsByDimension } from '../dimensions';
import { useTags } from '../queries';

const SEARCH_THRESHOLD = 16;

export interface TagSelectorProps {
  tagIds: string[];
  onChange: (tagIds: string[]) => void;
}

function TagGroups({ tags, tagIds, onChange }: TagSelectorProps & { tags: Tag[] }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const groups = groupTagsByDimension(tags, searchText);

  function toggleTag(tagId: string) {
    // A tag that was deleted since it was chosen has no chip, so it is dropped here.
    const currentIds = tagIds.filter((id) => tags.some((tag) => tag.id === id));
    if (currentIds.includes(tagId)) {
      onChange(currentIds.filter((id) => id !== tagId));
    } else if (currentIds.length < LIMITS.tagCount) {
      onChange([...currentIds, tagId]);
    } else {
      showToast('error', t('tags.tooMany', { limit: LIMITS.tagCount }));
    }
  }

  return (
    <Column gap="lg">
      {tags.length > SEARCH_THRESHOLD && (
        <SearchField label={t('tags.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {groups.length === 0 && (
        <Text tone="secondary">{t(tags.length > 0 ? 'tags.noMatch' : 'tags.noneToPick')}</Text>
      )}
      {groups.map(({ dimension, tags: groupTags }) => (
        <Column key={dimension} gap="sm">
          <Text role="heading" variant="overline" tone={DIMENSION_APPEARANCE[dimension].tone}>
            {t(`tags.dimensions.${dimension}`)}
          </Text>
          <Row gap="sm" isWrapping>
            {groupTags.map((tag) => (
              <ChoiceChip
                key={tag.id}
                label={tag.name}
                isSelected={tagIds.includes(tag.id)}
                onPress={() => toggleTag(tag.id)}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

/** The company's tags as chips to choose from, grouped by dimension. */
export function TagSelector(props: TagSelectorProps) {
  return (
    <QueryState query={useTags()} skeleton={<RowsSkeleton rowCount={3} />}>
      {(tags) => <TagGroups tags={tags} {...props} />}
    </QueryState>
  );
}
