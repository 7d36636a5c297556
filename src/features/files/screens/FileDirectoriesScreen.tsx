import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { DirectoriesSkeleton } from '../components/DirectoriesSkeleton';
import { DirectoryCard } from '../components/DirectoryCard';
import { useFileDirectories } from '../queries';

export function FileDirectoriesScreen() {
  const { t } = useTranslation();
  const directoriesQuery = useFileDirectories();
  return (
    <Screen header={<Header title={t('files.directories')} />}>
      <PagedList
        query={directoriesQuery}
        columnCount={2}
        skeleton={<DirectoriesSkeleton />}
        renderItem={(directory, index) => <DirectoryCard directory={directory} index={index} />}
        empty={{ icon: 'folder-open', title: t('files.emptyTitle'), message: t('files.emptyMessage') }}
      />
    </Screen>
  );
}
