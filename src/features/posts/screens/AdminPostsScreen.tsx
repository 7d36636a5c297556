import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { useTags } from '@/features/tags/queries';
import { useAdminPosts } from '../admin-queries';
import { AdminPostRow } from '../components/AdminPostRow';

const FILTERS = ['all', 'published', 'scheduled', 'draft', 'archived'] as const;

export function AdminPostsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const postsQuery = useAdminPosts(filter === 'all' ? undefined : filter);
  const { data: tags } = useTags();

  return (
    <Screen
      header={<AdminHeader title={t('shell.adminSections.AdminPosts')} />}
      footer={
        <Button
          icon="add"
          label={t('posts.admin.newPost')}
          onPress={() => navigation.navigate('PostEditor')}
        />
      }
    >
      <PagedList
        isGrouped
        query={postsQuery}
        header={
          <SegmentedControl
            options={FILTERS.map((value) => ({ value, label: t(`posts.admin.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        renderItem={(post) => <AdminPostRow post={post} tags={tags} />}
        empty={{
          icon: filter === 'archived' ? 'archive' : 'newspaper',
          title: t(`posts.admin.emptyTitles.${filter}`),
          message: t(`posts.admin.emptyMessages.${filter}`),
        }}
      />
    </Screen>
  );
}
