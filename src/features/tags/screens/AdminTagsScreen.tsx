import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/forms/SearchField';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { DIMENSION_APPEARANCE, groupTagsByDimension } from '../dimensions';
import { useTagUsage } from '../queries';

export function AdminTagsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tagsQuery = useTagUsage();
  const [searchText, setSearchText] = useState('');
  const hasTags = Boolean(tagsQuery.data?.length);
  const matchingTags =
    tagsQuery.data && groupTagsByDimension(tagsQuery.data, searchText).flatMap((group) => group.tags);

  return (
    <Screen
      header={<AdminHeader title={t('shell.adminSections.AdminTags')} />}
      footer={<Button icon="add" label={t('tags.newTag')} onPress={() => navigation.navigate('TagEditor')} />}
    >
      <PagedList
        isGrouped
        isKeyboardAware
        query={{ ...tagsQuery, data: matchingTags }}
        header={
          hasTags && <SearchField label={t('tags.search')} value={searchText} onChangeText={setSearchText} />
        }
        getGroupTitle={(tag) => t(`tags.dimensions.${tag.dimension}`)}
        renderItem={(tag) => (
          <ListRow
            {...DIMENSION_APPEARANCE[tag.dimension]}
            title={tag.name}
            subtitle={t('tags.memberCount', { count: tag.memberCount })}
            onPress={() => navigation.navigate('TagEditor', { tag })}
          />
        )}
        empty={
          hasTags
            ? { icon: 'search', title: t('tags.noMatch'), message: t('tags.noMatchHint') }
            : { icon: 'pricetags', title: t('tags.emptyTitle'), message: t('tags.emptyMessage') }
        }
      />
    </Screen>
  );
}
