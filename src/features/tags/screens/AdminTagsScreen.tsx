import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminTag } from '@/api/tags.api';
import { SearchField } from '@/components/forms/SearchField';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryState } from '@/components/states/QueryState';
import { StateView } from '@/components/states/StateView';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { DIMENSION_APPEARANCE, groupTagsByDimension } from '../dimensions';
import { useTagUsage } from '../queries';

function TagList({ tags }: { tags: AdminTag[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const groups = groupTagsByDimension(tags, searchText);

  if (tags.length === 0) {
    return <StateView icon="pricetags" title={t('tags.emptyTitle')} message={t('tags.emptyMessage')} />;
  }
  return (
    <>
      <SearchField label={t('tags.search')} value={searchText} onChangeText={setSearchText} />
      {groups.length === 0 && (
        <StateView icon="search" title={t('tags.noMatch')} message={t('tags.noMatchHint')} />
      )}
      {groups.map(({ dimension, tags: groupTags }) => (
        <Column key={dimension}>
          <SectionHeader title={t(`tags.dimensions.${dimension}`)} />
          <RowGroup>
            {groupTags.map((tag) => (
              <ListRow
                key={tag.id}
                {...DIMENSION_APPEARANCE[dimension]}
                title={tag.name}
                subtitle={t('tags.memberCount', { count: tag.memberCount })}
                onPress={() => navigation.navigate('TagEditor', { tag })}
              />
            ))}
          </RowGroup>
        </Column>
      ))}
    </>
  );
}

export function AdminTagsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tagsQuery = useTagUsage();
  return (
    <Screen
      header={<AdminHeader title={t('shell.adminSections.AdminTags')} />}
      footer={<Button icon="add" label={t('tags.newTag')} onPress={() => navigation.navigate('TagEditor')} />}
    >
      <ScrollContent queries={[tagsQuery]}>
        <QueryState query={tagsQuery}>{(tags) => <TagList tags={tags} />}</QueryState>
      </ScrollContent>
    </Screen>
  );
}
