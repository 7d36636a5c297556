import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import type { Tag } from '@/api/tags.api';
import { SearchField } from '@/components/forms/SearchField';
import { QueryState } from '@/components/states/QueryState';
import { RowsSkeleton } from '@/components/states/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/lib/toast';
import { groupTagsByDimension } from '../dimensions';
import { useTags } from '../queries';
import { TagGroup } from './TagGroup';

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
      {groups.map((group) => (
        <TagGroup key={group.dimension} {...group} selectedIds={tagIds} onToggle={toggleTag} />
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
